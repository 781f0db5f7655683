import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { Photos } from '@/services/ports/device';

/** How a host reaches the files that the image libraries make. */
interface Files {
  bytesAt(uri: string): Promise<Uint8Array>;
  discard(uri: string): void;
  /** The pictures of picks that have not finished, the largest first. */
  leftovers?(): string[];
  uriOf: Photos['uriOf'];
}

type Shape = (context: ImageManipulatorContext, upright: ImageRef) => unknown;

const AS_IT_IS = { mediaTypes: 'images', quality: 1 } as const;
const END_OF_IMAGE = 0xd9;

/** Given one side, iOS works out a fractional other, whose last row of pixels comes out as a pale line. */
const within =
  (size: number): Shape =>
  (context, { width, height }) => {
    const scale = size / Math.max(width, height);
    const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
    return scale < 1 && context.resize({ width: scaled(width), height: scaled(height) });
  };

const square =
  (size: number): Shape =>
  (context, { width, height }) => {
    const side = Math.min(width, height);
    const middle = { originX: (width - side) >> 1, originY: (height - side) >> 1, width: side, height: side };
    return context.crop(middle).resize({ width: Math.min(side, size) });
  };

/** Android calls a picture saved even if the disk filled up halfway. Only a whole JPEG has the end marker. */
function whole(jpeg: Uint8Array): Uint8Array {
  const lastMarker = jpeg.lastIndexOf(0xff);
  if (jpeg[lastMarker + 1] !== END_OF_IMAGE) throw new Error('The picture was cut off');
  return jpeg;
}

async function openCamera(): Promise<ImagePickerResult | 'denied'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  return launchCameraAsync(AS_IT_IS).catch((error: { code?: string }) => {
    // On Android 9 and earlier, the picker goes on to ask for storage.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied' as const;
    throw error;
  });
}

export function pictureTools({
  bytesAt,
  discard,
  leftovers = () => [],
  uriOf,
}: Files): Pick<Photos, 'pick' | 'pickSquare' | 'takeInterrupted' | 'shrink'> {
  /** Loading turns a picture upright, and saving it anew drops its location and other metadata. */
  async function redraw(uri: string, shape: Shape): Promise<Uint8Array> {
    // Each of these holds a whole bitmap, which is too much to leave to the garbage collector.
    const context = ImageManipulator.manipulate(uri);
    let upright: ImageRef | undefined;
    let shaped: ImageRef | undefined;
    try {
      upright = await context.renderAsync();
      shape(context, upright);
      shaped = await context.renderAsync();
      const saved = await shaped.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
      return whole(await bytesAt(saved.uri).finally(() => discard(saved.uri)));
    } finally {
      for (const held of [context, upright, shaped]) held?.release();
    }
  }

  /** The picker's copy still has the metadata. */
  const consume = (uri: string, shape: Shape): Promise<Uint8Array> => redraw(uri, shape).finally(() => discard(uri));

  let picks = 0;

  /** Clears what earlier picks left, which may show another client and must not be taken for this one's shot. */
  async function picking<Result>(work: () => Promise<Result>): Promise<Result> {
    if (picks === 0) leftovers().forEach(discard);
    picks += 1;
    return work().finally(() => (picks -= 1));
  }

  return {
    pickSquare: (size) =>
      picking(async () => {
        // The system's photo picker needs no permission.
        const { assets } = await launchImageLibraryAsync(AS_IT_IS);
        return assets?.[0] && consume(assets[0].uri, square(size));
      }),

    pick: (source, size, selectionLimit) =>
      picking(async () => {
        const result = await (source === 'camera'
          ? openCamera()
          : launchImageLibraryAsync({ ...AS_IT_IS, allowsMultipleSelection: true, selectionLimit }));
        if (result === 'denied') return result;
        const pictures: (Uint8Array | undefined)[] = [];
        for (const { uri } of result.assets ?? [])
          pictures.push(await consume(uri, within(size)).catch(() => undefined));
        return pictures;
      }),

    // `getPendingResultAsync` has nothing after a kill, as the picker notes its launch only on an orderly end.
    async takeInterrupted(size) {
      const [shot, ...copies] = leftovers();
      copies.forEach(discard);
      return shot ? consume(shot, within(size)) : undefined;
    },

    shrink: async (path, size) => redraw(await uriOf(path), within(size)),
  };
}
