import koffi from 'koffi';
import { bind } from '../foreign';
import { gdi32, type Handle, succeeded } from './win32';

const BI_RGB = 0;
const DIB_RGB_COLORS = 0;

const BITMAPINFOHEADER = koffi.struct('BITMAPINFOHEADER', {
  biSize: 'uint32',
  biWidth: 'int32',
  biHeight: 'int32',
  biPlanes: 'uint16',
  biBitCount: 'uint16',
  biCompression: 'uint32',
  biSizeImage: 'uint32',
  biXPelsPerMeter: 'int32',
  biYPelsPerMeter: 'int32',
  biClrUsed: 'uint32',
  biClrImportant: 'uint32',
});

const CreateDIBSection = bind<
  (dc: null, info: object, usage: number, bits: [Handle | null], section: null, offset: 0) => Handle | null
>(
  gdi32,
  'void *CreateDIBSection(void *dc, const BITMAPINFOHEADER *info, uint32 usage, _Out_ void **bits, ' +
    'void *section, uint32 offset)',
);
const CreateCompatibleDC = bind<(dc: null) => Handle | null>(gdi32, 'void *CreateCompatibleDC(void *dc)');
const SelectObject = bind<(dc: Handle, object: Handle) => Handle>(
  gdi32,
  'void *SelectObject(void *dc, void *object)',
);
const DeleteObject = bind<(object: Handle) => number>(gdi32, 'int DeleteObject(void *object)');
const DeleteDC = bind<(dc: Handle) => number>(gdi32, 'int DeleteDC(void *dc)');

/** Memory that both GDI and we can read and write: BGRA, top row first, and clear when new. */
export class Surface {
  readonly dc: Handle;
  /** Windows owns this memory: it must not be touched after `destroy`. */
  readonly pixels: Buffer;
  private readonly bitmap: Handle;
  private readonly stockBitmap: Handle;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    const info = {
      biSize: BITMAPINFOHEADER.size,
      biWidth: width,
      biHeight: -height,
      biPlanes: 1,
      biBitCount: 32,
      biCompression: BI_RGB,
    };
    const bits: [Handle | null] = [null];
    this.bitmap = succeeded(CreateDIBSection(null, info, DIB_RGB_COLORS, bits, null, 0), 'CreateDIBSection');
    this.dc = succeeded(CreateCompatibleDC(null), 'CreateCompatibleDC');
    this.stockBitmap = SelectObject(this.dc, this.bitmap);
    this.pixels = Buffer.from(koffi.view(bits[0], width * height * 4));
  }

  destroy(): void {
    SelectObject(this.dc, this.stockBitmap);
    DeleteObject(this.bitmap);
    DeleteDC(this.dc);
  }
}
