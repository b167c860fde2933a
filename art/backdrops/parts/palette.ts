export const CORAL = '#F2705F';
export const GOLD = '#FFC94F';
export const TEAL = '#35B5AC';
export const BLUE = '#5B8DEF';
export const PINK = '#FF97B5';
export const VIOLET = '#9678E3';
export const CREAM = '#FFF6E3';
export const WHITE = '#FFFFFF';
export const NAVY = '#363B7C';
export const WOOD = '#C98A55';
export const BARK = '#8A5A44';
export const LEAF = '#4FAE6B';
export const LIME = '#8CC95E';
export const PINE = '#2C8570';
export const LAMPLIGHT = '#FFC266';

export const ACCENT_COLORS = [CORAL, GOLD, TEAL, PINK, BLUE, VIOLET];
