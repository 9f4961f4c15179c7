const LIGHT_ERROR = { text: '#BE1E4B', tint: '#FDE8EE', mark: '#BE1E4B' };
const DARK_ERROR = { text: '#FF8CA8', tint: '#421725', mark: '#FF8CA8' };

/** In a tone, `text` is legible on `tint` and on every surface; `mark` is for plots. */
export const LIGHT_PALETTE = {
  isDark: false,
  background: '#F4F5F8',
  card: '#FFFFFF',
  inset: '#EFF1F5',
  raised: '#FFFFFF',
  border: '#E2E5EC',
  inputBorder: '#848D9D',
  scrim: 'rgba(14, 17, 23, 0.5)',
  shadow: 'rgba(14, 17, 23, 0.16)',
  primaryText: '#151A23',
  secondaryText: '#4A5466',
  mutedText: '#646E80',
  accentFill: '#CB4710',
  onAccentFill: '#FFFFFF',
  tones: {
    neutral: { text: '#4A5466', tint: '#EFF1F5', mark: '#848D9D' },
    accent: { text: '#B93F0C', tint: '#FFEFE6', mark: '#CB4710' },
    valid: { text: '#0B7A6B', tint: '#E1F5F1', mark: '#12998A' },
    lapse: { text: '#8F5F00', tint: '#FFF3D1', mark: '#C28400' },
    falseStart: { text: '#6A44C9', tint: '#EFEAFD', mark: '#6A44C9' },
    timeout: LIGHT_ERROR,
    error: LIGHT_ERROR,
  },
};

export const DARK_PALETTE = {
  isDark: true,
  background: '#0E1117',
  card: '#181C24',
  inset: '#222733',
  raised: '#394153',
  border: '#2A303D',
  inputBorder: '#697386',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  primaryText: '#F2F4F8',
  secondaryText: '#B4BCCB',
  mutedText: '#929BAC',
  accentFill: '#FF8A50',
  onAccentFill: '#1F0D03',
  tones: {
    neutral: { text: '#B4BCCB', tint: '#222733', mark: '#697386' },
    accent: { text: '#FF9D6B', tint: '#3A2114', mark: '#FF8A50' },
    valid: { text: '#4FD6C2', tint: '#12332F', mark: '#4FD6C2' },
    lapse: { text: '#F7C64F', tint: '#3A2E0E', mark: '#F7C64F' },
    falseStart: { text: '#B9A2FF', tint: '#2A2247', mark: '#B9A2FF' },
    timeout: DARK_ERROR,
    error: DARK_ERROR,
  },
};

/** The Test screen looks the same in both themes, so that results stay comparable. */
export const TEST_COLORS = {
  background: '#000000',
  box: '#3A4150',
  stimulus: '#FFD23F',
  feedback: '#FFFFFF',
  control: '#8A93A3',
};
