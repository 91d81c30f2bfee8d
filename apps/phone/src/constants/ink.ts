export const INK_COLORS = [
  { name: 'Red', hex: '#FF3B30' },
  { name: 'Orange', hex: '#FF9500' },
  { name: 'Yellow', hex: '#FFD60A' },
  { name: 'Green', hex: '#34C759' },
  { name: 'Cyan', hex: '#32D3F0' },
  { name: 'Blue', hex: '#007AFF' },
  { name: 'Purple', hex: '#AF52DE' },
  { name: 'Pink', hex: '#FF5FA8' },
  { name: 'White', hex: '#FFFFFF' },
  { name: 'Black', hex: '#000000' },
] as const;
