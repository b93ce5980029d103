export const PRODUCT_NAME = 'Heemfolio';

/** The app's colours, for mail, download pages and the visit sheet. */
export const BRAND = {
  navy: '#122A47',
  gold: '#D1A14E',
  goldDark: '#7D5705',
  goldWash: '#FFF8E1',
  teal: '#006D6D',
  page: '#FAF9FC',
  white: '#FFFFFF',
  line: '#E3E2E5',
  outline: '#74777E',
  ink: '#1B1C1E',
  secondary: '#44474D',
};
