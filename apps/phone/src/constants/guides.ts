import type { IconName } from '@/components/ui/icon';
import type { BadgeColor } from '@/theme/palette';

export interface Guide {
  title: string;
  icon: IconName;
  color: BadgeColor;
  steps: readonly string[];
  notes: readonly string[];
}

export const SETUP_GUIDES = {
  qr: {
    title: 'Pair with the QR code',
    icon: 'qr-code',
    color: 'orange',
    steps: [
      'Start Overmark on the computer. It shows a QR code.',
      'Join the same Wi-Fi as the computer.',
      'Tap Scan QR and aim the camera at the code.',
      'Check that both screens show the same six digits, and allow this device on the computer.',
    ],
    notes: [
      'Choose to remember this device on the computer, and next time one tap on its name connects you.',
      'With no app installed, choose “Use a phone’s browser” on the computer and scan that code with the phone’s own camera.',
    ],
  },
  wifi: {
    title: 'Connect over Wi-Fi',
    icon: 'wifi',
    color: 'blue',
    steps: [
      'Start Overmark on the computer, and join the same Wi-Fi.',
      'Tap Computers on this Wi-Fi. Allow local network access if this device asks.',
      'Tap your computer’s name.',
      'Confirm that both screens show the same six digits, and allow this device on the computer.',
    ],
    notes: [
      'Hotel, campus and conference networks often keep devices apart. Join the computer to your phone’s hotspot, or use the cable.',
      'A firewall or a VPN on either device can also be in the way.',
    ],
  },
  'usb-apple': {
    title: 'USB with an iPhone or iPad',
    icon: 'logo-apple',
    color: 'grey',
    steps: [
      'A Mac needs nothing more. On Windows, install Apple Devices or iTunes. On Linux, install usbmuxd.',
      'Start Overmark on the computer and plug in the cable.',
      'Unlock the iPhone or iPad, and tap Trust if it asks.',
      'Tap Use USB and keep the app open until it connects.',
    ],
    notes: ['The cable needs no network. If it is pulled out, plug it back in and carry on.'],
  },
  'usb-android': {
    title: 'USB with Android',
    icon: 'logo-android',
    color: 'green',
    steps: [
      'On the computer, install Android’s platform tools and run “adb start-server”.',
      'On the phone, turn on USB debugging in Developer options.',
      'Start Overmark on the computer and plug in the cable. Allow debugging when the phone asks.',
      'Tap Use USB and keep the app open until it connects.',
    ],
    notes: [
      'Without adb, plug in, turn on USB tethering in the phone’s settings, and scan the QR code.',
      'The cable needs no network. If it is pulled out, plug it back in and carry on.',
    ],
  },
  bluetooth: {
    title: 'Connect over Bluetooth',
    icon: 'bluetooth',
    color: 'indigo',
    steps: [
      'Turn on Bluetooth on both devices, and start Overmark on the computer.',
      'Tap Computers on this Wi-Fi. Nearby computers are listed below the Wi-Fi ones, also with Wi-Fi off.',
      'Tap your computer’s name.',
      'Confirm that both screens show the same six digits, and allow this device on the computer.',
    ],
    notes: ['Bluetooth carries drawing and controls only. Live view, blur and images need USB or Wi-Fi.'],
  },
} as const satisfies Record<string, Guide>;

export const COMPUTER_GUIDES = {
  macos: {
    title: 'Permissions on a Mac',
    icon: 'laptop-outline',
    color: 'grey',
    steps: [
      'Open System Settings, then Privacy & Security.',
      'For live view, blur and zoom: under Screen Recording, turn on the app that runs Overmark, such as Terminal.',
      'For slide controls: under Accessibility, turn on the same app.',
      'If macOS asks you to, quit that app and start Overmark again.',
    ],
    notes: [
      'Overmark asks for both at its first start, so start it once before the talk. Drawing works without them.',
    ],
  },
  windows: {
    title: 'Permissions on Windows',
    icon: 'logo-windows',
    color: 'blue',
    steps: [
      'At the first start, Windows asks whether Node.js may use the network. Allow it.',
      'If you missed that, open Windows Security, then Firewall & network protection, then Allow an app through firewall.',
      'Tick Node.js. A venue’s Wi-Fi usually counts as a public network, so tick Public too.',
    ],
    notes: ['Live view and slide controls need no permission on Windows.'],
  },
  linux: {
    title: 'Permissions on Linux',
    icon: 'logo-tux',
    color: 'orange',
    steps: [
      'For live view, sign in to an X11 (Xorg) session. On Wayland you draw on a grey board instead.',
      'If the computer runs a firewall, allow Overmark’s port. It is 47821 unless the App address in the terminal shows another.',
    ],
    notes: [
      'Smooth fading needs a compositor, which most desktops have. Without one, marks vanish at once when their time is up.',
    ],
  },
  slides: {
    title: 'Step through slides',
    icon: 'easel',
    color: 'purple',
    steps: [
      'Open the slideshow in Chrome, or a browser of its family, and make it full screen.',
      'For slide numbers, add the Overmark extension. The computer’s control page explains how.',
      'Previous and Next appear beside your drawing tools.',
    ],
    notes: [
      'The extension knows reveal.js and Google Slides. Its button marks any other tab as a slideshow.',
      'PowerPoint and Keynote can be drawn over, but not yet stepped.',
    ],
  },
} as const satisfies Record<string, Guide>;

export const GUIDES = new Map<string, Guide>(Object.entries({ ...SETUP_GUIDES, ...COMPUTER_GUIDES }));
