import { brandColors } from './palette';

export const gradients = {
  hero: { colors: ['#2563EB', '#1E3A8A'], contentColor: brandColors.white },
  amber: {
    colors: [brandColors.amberLight, brandColors.amberDark],
    contentColor: brandColors.onAmber,
  },
  blue: { colors: ['#60A5FA', '#1D4ED8'], contentColor: brandColors.white },
  green: { colors: ['#86EFAC', '#16A34A'], contentColor: '#052E16' },
  orange: { colors: ['#FB923C', '#C2410C'], contentColor: brandColors.white },
  pink: { colors: ['#F9A8D4', '#DB2777'], contentColor: brandColors.white },
  teal: { colors: ['#5EEAD4', '#0D9488'], contentColor: '#042F2E' },
  violet: { colors: ['#A78BFA', '#6D28D9'], contentColor: brandColors.white },
} as const;

export type GradientName = keyof typeof gradients;
