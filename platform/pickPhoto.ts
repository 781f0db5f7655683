import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Gives the address of a temporary square JPEG. Drawing it anew drops the original's location and other metadata. */
export async function pickSquareJpeg(size: number): Promise<string | undefined> {
  // The system's photo picker needs no permission.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  if (!assets?.[0]) return undefined;

  const upright = await ImageManipulator.manipulate(assets[0].uri).renderAsync();
  const side = Math.min(upright.width, upright.height);
  const middle = {
    originX: (upright.width - side) >> 1,
    originY: (upright.height - side) >> 1,
    width: side,
    height: side,
  };
  const square = await ImageManipulator.manipulate(upright)
    .crop(middle)
    .resize({ width: Math.min(side, size) })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
