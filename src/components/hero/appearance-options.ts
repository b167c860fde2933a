import type { Appearance } from '@/services/api/types';

// Profiles and stories store these ids, so an id is never renamed.

export const skinTones = [
  { id: 'porcelain', label: 'Porcelain', color: '#FDE3D0' },
  { id: 'peach', label: 'Peach', color: '#FBD0B0' },
  { id: 'sand', label: 'Sand', color: '#F1C598' },
  { id: 'golden', label: 'Golden', color: '#DDA673' },
  { id: 'tan', label: 'Tan', color: '#CB8F5E' },
  { id: 'bronze', label: 'Bronze', color: '#B5774A' },
  { id: 'brown', label: 'Brown', color: '#985F3B' },
  { id: 'deep_brown', label: 'Deep brown', color: '#7A4A30' },
  { id: 'deepest_brown', label: 'Deepest brown', color: '#5E3826' },
] as const;

export const hairStyles = [
  { id: 'short', label: 'Short' },
  { id: 'tousled', label: 'Tousled' },
  { id: 'buzz', label: 'Buzz cut' },
  { id: 'coils', label: 'Coils' },
  { id: 'afro', label: 'Afro' },
  { id: 'puffs', label: 'Puffs' },
  { id: 'braids', label: 'Braids' },
  { id: 'locs', label: 'Locs' },
  { id: 'bob', label: 'Bob' },
  { id: 'long', label: 'Long' },
  { id: 'curls', label: 'Long curls' },
  { id: 'ponytail', label: 'Ponytail' },
  { id: 'pigtails', label: 'Pigtails' },
  { id: 'bun', label: 'Bun' },
  { id: 'hijab', label: 'Hijab' },
  { id: 'patka', label: 'Patka' },
  { id: 'bald', label: 'No hair' },
] as const;

export const hairColors = [
  { id: 'black', label: 'Black', color: '#22161F' },
  { id: 'dark_brown', label: 'Dark brown', color: '#43271F' },
  { id: 'brown', label: 'Brown', color: '#74452A' },
  { id: 'auburn', label: 'Auburn', color: '#9A3F24' },
  { id: 'red', label: 'Red', color: '#D2652C' },
  { id: 'dark_blond', label: 'Dark blond', color: '#BE8E4A' },
  { id: 'blond', label: 'Blond', color: '#EFC362' },
  { id: 'platinum', label: 'Platinum', color: '#EFDCAE' },
] as const;

export const clothingColors = [
  { id: 'yellow', label: 'Yellow', color: '#FFC13D', accent: '#EE5D55', trousers: '#4F58B8' },
  { id: 'orange', label: 'Orange', color: '#FF9147', accent: '#2FB0A8', trousers: '#3A4A8C' },
  { id: 'red', label: 'Red', color: '#EE5A57', accent: '#FFD36B', trousers: '#3A4A8C' },
  { id: 'pink', label: 'Pink', color: '#FA7FA5', accent: '#8E6FE0', trousers: '#54408F' },
  { id: 'purple', label: 'Purple', color: '#A07DEB', accent: '#FF9DBB', trousers: '#3E3678' },
  { id: 'blue', label: 'Blue', color: '#6A8CF5', accent: '#FF9F57', trousers: '#343A72' },
  { id: 'teal', label: 'Teal', color: '#3DBDB2', accent: '#FF8577', trousers: '#3A3F7A' },
  { id: 'green', label: 'Green', color: '#6DC264', accent: '#FFCB52', trousers: '#3F5590' },
] as const;

export type HairStyle = (typeof hairStyles)[number]['id'];

export const defaultAppearance: Appearance = {
  skinTone: 'golden',
  hairStyle: 'short',
  hairColor: 'dark_brown',
  clothingColor: 'yellow',
  glasses: false,
  hearingAid: false,
  wheelchair: false,
};
