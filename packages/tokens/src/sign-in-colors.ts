/** The landscape in the sign-in collage. Hills are listed from the farthest to the nearest. */
export const landscapeColors = {
  skyTop: '#A9CBDA',
  skyBottom: '#FBE3B8',
  sun: '#F2B655',
  halo: '#FFF4D9',
  hills: ['#B4C4A4', '#7FAA7C', '#47805F', '#215E48'],
  foliage: '#184836',
  trail: '#F0DDB0',
} as const;

/** Fixed by Google's branding guidelines. */
export const googleColors = {
  logo: { red: '#EA4335', blue: '#4285F4', yellow: '#FBBC05', green: '#34A853' },
  light: { background: '#FFFFFF', border: '#747775', text: '#1F1F1F' },
  dark: { background: '#131314', border: '#8E918F', text: '#E3E3E3' },
} as const;
