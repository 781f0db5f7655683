/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module '*.png' {
  const asset: number;
  export default asset;
}
