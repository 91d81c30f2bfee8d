export { capture } from './capture';
export { focusedWindow } from './focused-window';
