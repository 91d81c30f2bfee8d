import { describe, expect, jest, test } from '@jest/globals';
import { ALL_ALLOWED, FIXED_FRAME, LAPTOP, PROJECTOR } from '@overmark/core/testing/fake-companion';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Alert } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import * as projection from '@/components/canvas/board/projection';
import { connect, useSession } from '@/stores/session';

import { openApp, pairWith, setAppState, startCompanion, tap, wait } from './support/app';
import { drag, inkPaths, layOutGlass, touch, twoFingers } from './support/glass';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const STROKE = [
  [200, 100],
  [300, 200],
  [400, 225],
] as const;
const button = (name: string | RegExp) => screen.getByRole('button', { name });
const frames = () => screen.queryAllByTestId('frame');

async function openPractice() {
  await openApp();
  await tap('Try the tools without a computer');
  await layOutGlass();
}

async function openCanvas(computer = {}) {
  const companion = startCompanion(computer);
  await pairWith(companion);
  await wait();
  await layOutGlass();
  const change = async (action: () => unknown) => {
    await act(async () => void action());
    await wait();
  };
  return {
    companion,
    change,
    items: () => companion.host.scene.list(),
    stage: () => companion.host.state.getState().stage,
  };
}

describe('practice', () => {
  test('acceptance 2: the pen draws on a white board, undo removes the stroke and redo restores it', async () => {
    await openPractice();
    expect(screen.getByTestId('board')).toHaveStyle({ backgroundColor: '#FFFFFF' });
    expect(button('Undo')).toBeDisabled();
    await drag(STROKE);
    const { d } = inkPaths()[0].props;
    const numbers = d.match(/[.\d]+/g).map((text) => Math.round(Number(text) / 3));
    expect([numbers.slice(0, 2), numbers.slice(-2)]).toEqual([STROKE[0], STROKE[2]]);
    await tap('Undo');
    expect(inkPaths()).toEqual([]);
    await tap('Redo');
    expect(inkPaths().map(({ props }) => props.d)).toEqual([d]);

    for (const name of ['Spotlight', 'Image', 'Zoom', 'Save', 'Display'])
      expect(screen.queryByRole('button', { name })).toBeNull();
    await tap('Connect');
    expect(button('Scan QR')).toBeOnTheScreen();
  });

  test('a fading mark holds under the pen, eases out in its last 400 ms, and leaves the history', async () => {
    await openPractice();
    await tap('Fade');
    await tap('Fading options, 3 s');
    fireEvent(screen.getByLabelText('Seconds'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await tap('Close');
    expect(button('Fade')).toBeSelected();
    expect(button('Fading options, 2 s')).toHaveTextContent(/2 s/);

    await touch('Down', [200, 100]);
    await touch('Move', [300, 200]);
    const layer = screen.getByTestId('fading');
    await wait(5000);
    await touch('Up', [300, 200]);
    await wait(1550);
    expect(screen.getByTestId('fading')).toBe(layer);
    expect(getAnimatedStyle(layer).opacity).toBe(1);
    const painted = jest.spyOn(projection, 'layerBox');
    await wait(250);
    expect(getAnimatedStyle(layer).opacity).toBeGreaterThan(0.3);
    expect(getAnimatedStyle(layer).opacity).toBeLessThan(0.7);
    expect(painted).not.toHaveBeenCalled();
    painted.mockRestore();
    expect(button('Undo')).toBeEnabled();
    await wait(210);
    expect(inkPaths()).toEqual([]);
    expect(button('Undo')).toBeDisabled();
  });

  test('a fading mark lies between the marks before and after it, and leaves them as they were', async () => {
    await openPractice();
    for (const [index, toggle] of [false, true, true].entries()) {
      if (toggle) await tap('Fade');
      await drag([
        [100 * (index + 1), 100],
        [400, 225],
      ]);
    }
    const starts = () => inkPaths().map(({ props }) => Math.round(parseFloat(props.d.slice(1)) / 3));
    expect(starts()).toEqual([100, 200, 300]);
    await wait(3000);
    expect(starts()).toEqual([100, 300]);
  });

  test('text is limited to 200 whole characters, and keeps what was typed when its sheet closes', async () => {
    const family = '👩‍👩‍👧‍👦';
    await openPractice();
    await tap('Text');
    await drag([[400, 225]]);
    expect(button('Place text')).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Your text'), family.repeat(201));
    expect(screen.getByText(/up to 200 characters/)).toBeOnTheScreen();
    await tap('Close');
    await drag([[400, 225]]);
    expect(screen.getByLabelText('Your text')).toHaveDisplayValue(family.repeat(200));
  });
});

describe('the Canvas', () => {
  test('sends each tool’s mark with the chosen colour and a stylus’s pressure, then lets a finger pan', async () => {
    const { items } = await openCanvas();
    await tap('Colour and width');
    await tap('Blue', 'radio');
    await tap('Close');
    for (const tool of ['Arrow', 'Line', 'Rectangle', 'Ellipse', 'Pen']) {
      await tap(tool);
      await drag(STROKE, 0.9);
    }
    expect(items().map(({ tool }) => tool)).toEqual(['arrow', 'line', 'rect', 'ellipse', 'pen']);
    expect(items()[4]).toMatchObject({ color: '#007AFF', width: 6, fade: false });
    expect(items()[4].points.at(-1)).toEqual({
      x: expect.closeTo(0.5, 4),
      y: expect.closeTo(0.5, 4),
      p: 0.9,
    });

    await drag(STROKE);
    expect(items()).toHaveLength(5);
    await tap('Draw with a finger');
    await drag(STROKE);
    expect(items()).toHaveLength(6);
    await tap('Clear');
    expect([items(), inkPaths()]).toEqual([[], []]);
  });

  test('places text in the lines that the system measured', async () => {
    const { items } = await openCanvas();
    await tap('Text');
    await drag([[400, 225]]);
    fireEvent.changeText(screen.getByLabelText('Your text'), ' مرحبا 世界 ');
    await tap('Bold', 'switch');
    await tap('Place text');
    const lines = [
      { text: 'مرحبا ', width: 120 },
      { text: '世界', width: 80 },
    ];
    fireEvent(screen.getByTestId('line-breaker', { includeHiddenElements: true }), 'textLayout', {
      nativeEvent: { lines },
    });
    await wait();
    expect(items()).toMatchObject([
      {
        textStyle: { bold: true },
        lines: [
          { text: 'مرحبا', widthEm: 3 },
          { text: '世界', widthEm: 2 },
        ],
      },
    ]);
    expect(within(screen.getByTestId('board')).getByText('世界')).toHaveStyle({
      fontFamily: 'Inter_700Bold',
    });
  });

  test('a move paints one short layer, whatever is on the board and however long the stroke is', async () => {
    await openCanvas();
    for (let count = 0; count < 5; count++) await drag(STROKE);
    await touch('Down', [10, 10]);
    const { board } = useSession.getState().session;
    await act(async () => {
      for (let index = 0; index < 3000; index++)
        board.extendStroke({ x: index / 4000, y: (index % 7) / 10, p: 0.5 });
    });
    const painted = jest.spyOn(projection, 'layerBox');
    await touch('Move', [700, 400]);
    expect(painted).toHaveBeenCalledTimes(1);
    expect(inkPaths().at(-1).props.d.split('C').length).toBeLessThan(150);
    painted.mockRestore();
    await touch('Up', [700, 400]);
  });

  test('asks for a picture to suit the glass, the pinch and the foreground', async () => {
    const { companion } = await openCanvas({ displays: [{ ...LAPTOP, widthPx: 3840, heightPx: 2160 }] });
    const asked = () => companion.host.state.getState().viewWidthPx;
    expect(asked()).toBe(1600);
    await twoFingers(
      [
        [350, 225],
        [450, 225],
      ],
      [
        [200, 225],
        [600, 225],
      ],
    );
    await wait();
    expect(asked()).toBe(3840);
    await setAppState('background');
    expect(asked()).toBe(0);
    await setAppState('active');
    expect(asked()).toBe(3840);
  });

  test('keeps a frame until the next is displayed, and draws no mark that a frame shows', async () => {
    const { companion, change } = await openCanvas();
    const [first] = frames();
    expect(first.props).toMatchObject({
      cachePolicy: 'none',
      source: [{ uri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) }],
    });
    fireEvent(first, 'display');
    await drag(STROKE);

    const { presenter } = companion.host.state.getState();
    const where = { size: { widthPx: 1, heightPx: 1 }, rect: { x: 0, y: 0, width: 1, height: 1 } };
    const send = (header: object) =>
      change(() =>
        presenter.sendFrame(
          { displayId: LAPTOP.id, kind: 'base', ...where, painted: null, paused: false, ...header },
          FIXED_FRAME,
        ),
      );
    await send({ painted: presenter.lastChange });
    expect([frames().length, inkPaths().length]).toEqual([2, 1]);
    fireEvent(frames()[1], 'display');
    expect([frames().length, inkPaths().length]).toEqual([1, 0]);

    // This one is never reported as displayed.
    await send({ paused: true });
    await wait(1000);
    expect([frames().length, inkPaths().length]).toEqual([1, 1]);
    expect(screen.getByText(/Live view is paused/)).toBeOnTheScreen();
  });

  test('names its display, offers a new one, and shows each display’s own marks', async () => {
    const { companion, change, items } = await openCanvas();
    expect(button('Display')).toHaveTextContent(/Built-in display/);
    await drag(STROKE);
    await change(() => companion.host.update({ displays: [LAPTOP, PROJECTOR] }));
    await tap('Draw there');
    expect(button('Display')).toHaveTextContent(/Projector/);
    expect(inkPaths()).toEqual([]);
    await drag(STROKE);
    await tap('Display');
    await tap('Built-in display');
    expect(inkPaths()).toHaveLength(1);
    expect(items().map(({ displayId }) => displayId)).toEqual(['laptop', 'projector']);
  });

  test('acceptance 9: without screen recording Blur is disabled with its hint, and Dim moves and resizes', async () => {
    const { companion, change, stage } = await openCanvas();
    await change(() => companion.host.update({ permissions: { ...ALL_ALLOWED, screenRecording: false } }));
    expect(screen.getByText('Allow screen recording on your computer')).toBeOnTheScreen();
    await tap('Spotlight');
    expect(button('Blur')).toBeDisabled();
    expect(
      screen.getByText('Blur is unavailable. Allow screen recording on your computer'),
    ).toBeOnTheScreen();
    await drag([
      [400, 225],
      [480, 225],
    ]);
    await twoFingers(
      [
        [350, 225],
        [450, 225],
      ],
      [
        [300, 225],
        [500, 225],
      ],
    );
    expect(stage().spotlight).toMatchObject({ mode: 'dim', cx: 0.6, cy: 0.5, w: 0.5 });

    await change(() => companion.host.update({ permissions: ALL_ALLOWED }));
    await tap('Blur');
    expect(stage().spotlight.mode).toBe('blur');
    await tap('Done');
    expect(stage().spotlight).toBeNull();
    expect(button('Pen')).toBeSelected();
  });

  test('over Bluetooth it draws on a grey board, and says why there is no live view, blur or image', async () => {
    const companion = startCompanion();
    companion.wireOptions = { transport: 'bluetooth' };
    await openApp();
    await act(async () => connect({ dial: companion.dial, key: companion.key }));
    await wait();
    await wait();
    await layOutGlass();
    expect(screen.getByText('Live view needs USB or Wi-Fi')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Connected by Bluetooth/)).toBeOnTheScreen();
    await drag(STROKE);
    expect(companion.host.scene.size).toBe(1);
    await tap('Image');
    expect(screen.getByText('Images need USB or Wi-Fi')).toBeOnTheScreen();
    await tap('Spotlight');
    expect(screen.getByText('Blur needs USB or Wi-Fi')).toBeOnTheScreen();
  });

  test('the slide controls give way to a hint that names the cause', async () => {
    const { companion, change } = await openCanvas();
    expect(screen.getByText(/open a slideshow/)).toBeOnTheScreen();
    await change(() => companion.host.update({ slides: { available: true, index: 3, total: 12 } }));
    expect(screen.getByText('3 / 12')).toBeOnTheScreen();
    await tap('Next slide');
    await tap('Previous slide');
    expect(companion.slideSteps).toEqual(['next', 'prev']);
    await change(() => companion.host.update({ permissions: { ...ALL_ALLOWED, accessibility: false } }));
    expect(screen.getByText(/allow accessibility/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next slide' })).toBeNull();
  });

  test('a see-through picture is resized, laid on white and sent as a JPEG; one past a limit is refused', async () => {
    const { companion, items } = await openCanvas();
    const saved: object[] = [];
    const rendering = (source, size = { width: 3000, height: 4000 }) => ({
      resize: (wanted) => rendering(source, wanted),
      renderAsync: async () => ({
        ...size,
        release() {},
        saveAsync: async (options) => (
          saved.push({ source, ...options }),
          { ...size, uri: 'file:///small.png', base64: '/9j/AAAA' }
        ),
      }),
    });
    jest.mocked(ImageManipulator.manipulate).mockImplementation((source) => rendering(source));
    const pick = async (photo: object) => {
      const assets = [
        { uri: 'file:///logo.png', mimeType: 'image/png', width: 4000, height: 3000, ...photo },
      ];
      jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
      await tap('Image');
    };

    await pick({ fileSize: 8 * 1024 * 1024 + 1 });
    expect(screen.getByText(/over 8 MB/)).toBeOnTheScreen();
    await pick({ width: 10_000, height: 5001 });
    expect(screen.getByText(/over 50 megapixels/)).toBeOnTheScreen();
    await pick({ fileSize: 8 * 1024 * 1024 });
    const mat = screen.UNSAFE_getAllByType(Svg).find(({ props }) => props.viewBox === '0 0 1440 1920');
    mat.instance.toDataURL = (done) => done('ON\nWHITE');
    fireEvent(screen.getByTestId('matted'), 'load');
    await wait();
    expect(saved.at(-1)).toEqual({
      source: 'data:image/png;base64,ONWHITE',
      format: 'jpeg',
      compress: 0.8,
      base64: true,
    });
    expect(items()).toMatchObject([{ tool: 'image', x: 0.5, y: 0.5, widthPx: 1440, heightPx: 1920 }]);
    expect(companion.host.scene.pictureOf(items()[0].id)).toBe('/9j/AAAA');

    await tap('Confirm');
    await tap('Adjust image');
    await tap('Remove');
    expect(items()).toEqual([]);
    await tap('Undo');
    expect(items()).toHaveLength(1);
  });

  test('acceptance 12: Save needs a name, shows an error verbatim, and then says “Saved on computer”', async () => {
    const { companion } = await openCanvas();
    const save = () => screen.getAllByRole('button', { name: 'Save' }).at(-1);
    await tap('Save');
    for (const name of ['', '  ', 'x'.repeat(81)]) {
      fireEvent.changeText(screen.getByLabelText('Name'), name);
      expect(save()).toBeDisabled();
    }
    fireEvent.changeText(screen.getByLabelText('Name'), 'Week 3 🎓');
    await tap('Project', 'radio');
    companion.saveError = 'plan expired';
    fireEvent.press(save());
    await wait();
    expect(screen.getByText('plan expired')).toBeOnTheScreen();
    companion.saveError = null;
    fireEvent.press(save());
    await wait();
    expect(screen.getByText('Saved on computer')).toBeOnTheScreen();
    expect(companion.saved).toMatchObject([{ name: 'Week 3 🎓', saveType: 'project' }]);
  });

  test('queues 500 marks while “Reconnecting…”, refuses the next, and sends them all at a tap', async () => {
    const { companion, change, items } = await openCanvas();
    companion.reachable = false;
    await change(() => companion.wire.cut());
    await wait(60_000);
    const { board } = useSession.getState().session;
    await change(() => {
      for (let count = 0; count < 499; count++) {
        board.beginStroke(
          LAPTOP.id,
          { tool: 'pen', color: '#000000', width: 6, fade: false, fadeSeconds: 3 },
          { x: 0, y: 0, p: 0.5 },
        );
        board.endStroke();
      }
    });
    await drag(STROKE);
    await drag(STROKE);
    expect(screen.getByText(/500 changes are waiting/)).toBeOnTheScreen();
    companion.reachable = true;
    await tap('Reconnecting…');
    await wait(500);
    expect(items()).toHaveLength(500);
    expect(screen.getByLabelText(/Connected by Wi-Fi/)).toBeOnTheScreen();
  });

  test('asks before it restores a computer that restarted long ago', async () => {
    const { companion, change, items } = await openCanvas();
    await drag(STROKE);
    companion.reachable = false;
    await change(() => companion.restart());
    await wait(11 * 60_000);
    companion.reachable = true;
    await tap('Reconnecting…');
    expect(items()).toEqual([]);
    await tap('Restore');
    expect(items()).toHaveLength(1);
  });

  test('keeps the board and the tools through a refused token', async () => {
    const companion = startCompanion();
    companion.answer = 'once';
    await pairWith(companion);
    await wait();
    await layOutGlass();
    await tap('Arrow');
    await drag(STROKE);
    await act(async () => companion.restart());
    await wait(8000);
    await tap('Pair again');
    await wait();
    await layOutGlass();
    expect(button('Arrow')).toBeSelected();
    expect([inkPaths().length, companion.host.scene.size]).toEqual([1, 1]);
  });

  test.each([
    ['Keep marks', 1],
    ['Clear and leave', 0],
  ])('leaving lifts the spotlight and offers “%s”', async (choice, left) => {
    const { change, items, stage } = await openCanvas();
    const alert = jest.spyOn(Alert, 'alert');
    await drag(STROKE);
    await tap('Spotlight');
    await tap('Leave');
    await change(() => alert.mock.lastCall[2].find(({ text }) => text === choice).onPress());
    expect([items().length, stage().spotlight]).toEqual([left, null]);
    expect(button('Scan QR')).toBeOnTheScreen();
  });
});
