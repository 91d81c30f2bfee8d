// The x11 package ships no types: these are the parts that we use, named as in the X protocol.
declare module 'x11' {
  import type { EventEmitter } from 'node:events';
  import type { Socket } from 'node:net';

  /** Returning true marks an error as handled. */
  export type Reply<T> = (error: Error | null | undefined, value: T) => boolean | void;
  type Values = Record<string, number>;
  /** A request with no reply, whose arguments are all numbers. */
  type Request = (...values: number[]) => void;
  export interface Geometry {
    xPos: number;
    yPos: number;
    width: number;
    height: number;
    borderWidth: number;
  }

  export interface XEvent {
    name?: string;
    wid?: number;
    wid1?: number;
    type: number;
    window?: number;
    atom?: number;
    owner?: number;
    keycode?: number;
    damage?: number;
    area?: { x: number; y: number; w: number; h: number };
  }

  export interface Client extends EventEmitter {
    stream: Socket;
    screenNum: number | string;
    require<Name extends keyof Extensions>(name: Name, reply: Reply<Extensions[Name]>): void;
    sync(reply: Reply<void>): void;
    terminate(): void;
    AllocID(): number;
    ReleaseID(id: number): void;
    QueryExtension(name: string, reply: Reply<{ present: number }>): void;
    InternAtom(onlyIfExists: boolean, name: string, reply: Reply<number>): void;
    CreateWindow(
      id: number,
      parent: number,
      x: number,
      y: number,
      width: number,
      height: number,
      border: number,
      depth: number,
      kind: number,
      visual: number,
      values: Values,
    ): void;
    ChangeWindowAttributes(window: number, values: Values): void;
    GetWindowAttributes(
      window: number,
      reply: Reply<{ visual: number; klass: number; mapState: number }>,
    ): void;
    GetGeometry(drawable: number, reply: Reply<Geometry>): void;
    QueryTree(window: number, reply: Reply<{ children: number[] }>): void;
    GetProperty(
      remove: number,
      window: number,
      name: number,
      type: number,
      offset: number,
      words: number,
      reply: Reply<{ data: Buffer }>,
    ): void;
    ChangeProperty(
      mode: number,
      window: number,
      name: number,
      type: number,
      bits: number,
      data: Buffer | number[] | string,
    ): void;
    GetSelectionOwner(selection: number, reply: Reply<number>): void;
    GetKeyboardMapping(first: number, count: number, reply: Reply<number[][]>): void;
    CreateGC(id: number, drawable: number, values: Values): void;
    PutImage(
      format: number,
      drawable: number,
      gc: number,
      width: number,
      height: number,
      x: number,
      y: number,
      leftPad: number,
      depth: number,
      data: Buffer,
    ): void;
    GetImage(
      format: number,
      drawable: number,
      x: number,
      y: number,
      width: number,
      height: number,
      planes: number,
      reply: Reply<{ data: Buffer }>,
    ): void;
    ClearArea: Request;
    CopyArea: Request;
    CreateColormap: Request;
    CreatePixmap: Request;
    DestroyWindow: Request;
    ForceScreenSaver: Request;
    FreeColormap: Request;
    FreeGC: Request;
    FreePixmap: Request;
    MapWindow: Request;
    MoveWindow: Request;
    RaiseWindow: Request;
    UnmapWindow: Request;
  }

  export interface Screen {
    root: number;
    root_depth: number;
    root_visual: number;
    depths: Record<number, Record<number, { vid: number; class: number }> | undefined>;
  }

  export interface Server {
    client: Client;
    screen: Screen[];
    min_keycode: number;
    max_keycode: number;
  }

  export interface Extensions {
    damage: { Create: Request; Destroy: Request; Subtract: Request };
    fixes: {
      SelectSelectionInput: Request;
      CreateRegionFromWindow: Request;
      DestroyRegion: Request;
      SetPictureClipRegion: Request;
    };
    randr: {
      firstEvent: number;
      SelectInput: Request;
      GetScreenResourcesCurrent(
        root: number,
        reply: Reply<{ config_timestamp: number; outputs: number[] }>,
      ): void;
      GetOutputInfo(output: number, time: number, reply: Reply<{ name: string; crtc: number }>): void;
      GetCrtcInfo(
        crtc: number,
        time: number,
        reply: Reply<{ x: number; y: number; width: number; height: number }>,
      ): void;
      GetOutputPrimary(root: number, reply: Reply<number>): void;
      GetOutputProperty(
        output: number,
        name: number,
        type: number,
        offset: number,
        words: number,
        remove: boolean,
        pending: boolean,
        reply: Reply<{ data: Buffer }>,
      ): void;
    };
    render: {
      mono1: number;
      rgb24: number;
      rgba32: number;
      findVisualFormat(visual: number): number | undefined;
      CreatePicture(id: number, drawable: number, format: number, values?: Values): void;
      FillRectangles(operator: number, picture: number, colour: number[], rectangles: number[]): void;
      SetPictureTransform(picture: number, matrix: number[]): void;
      SetPictureFilter(picture: number, name: string): void;
      Composite: Request;
      FreePicture: Request;
    };
    'screen-saver': {
      Suspend(suspend: boolean): void;
      QueryInfo(root: number, reply: Reply<{ state: number; idle: number }>): void;
    };
    shape: {
      Rectangles(
        operator: number,
        kind: number,
        window: number,
        x: number,
        y: number,
        rectangles: number[][],
      ): void;
      QueryExtents(window: number, reply: Reply<{ boundingShaped: boolean }>): void;
      Mask: Request;
      SelectInput: Request;
    };
    shm: {
      AttachFd(segment: number, file: number, readOnly: boolean, reply: Reply<void>): void;
      Detach: Request;
      GetImage(
        drawable: number,
        x: number,
        y: number,
        width: number,
        height: number,
        planes: number,
        format: number,
        segment: number,
        offset: number,
        reply: Reply<unknown>,
      ): void;
      PutImage(drawable: number, gc: number, image: Values): void;
    };
    xtest: { FakeInput: Request };
  }

  interface Options {
    display?: string;
    auth?: { name: string; data: string };
    bufferRequests?: boolean;
    shm?: false;
  }

  const x11: {
    createClient(options: Options, ready: Reply<Server>): Client;
    eventMask: Record<
      'KeyPress' | 'ButtonPress' | 'StructureNotify' | 'SubstructureNotify' | 'PropertyChange',
      number
    >;
  };
  export default x11;
}
