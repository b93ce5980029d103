import type {
  DocType,
  OrientationElement,
  PropertyType,
  Reason,
  RoomType,
} from '@heemfolio/contract';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

export const reasonIcons: Record<Reason, IconName> = {
  divorce: 'account-switch-outline',
  inheritance: 'family-tree',
  gift: 'gift-outline',
  sale: 'key-outline',
  financing: 'bank-outline',
  tax: 'scale-balance',
};

export const propertyIcons: Record<PropertyType, IconName> = {
  apartment: 'office-building-outline',
  house: 'home-outline',
  land: 'land-plots',
  commercial: 'storefront-outline',
};

export const elementIcons: Record<OrientationElement, IconName> = {
  facade: 'home-outline',
  balcony: 'balcony',
  terrace: 'table-chair',
  garden: 'flower-outline',
};

export const documentIcons: Record<DocType, IconName> = {
  cadastral_extract: 'map-outline',
  energy_certificate: 'lightning-bolt-outline',
  plans: 'floor-plan',
  notarial_deed: 'file-certificate-outline',
  other: 'file-document-outline',
};

export const roomIcons: Record<RoomType, IconName> = {
  living_room: 'sofa-outline',
  kitchen: 'stove',
  bedroom: 'bed-outline',
  bathroom: 'shower',
  office: 'desk',
  hallway: 'door-open',
  cellar: 'stairs-down',
  attic: 'home-roof',
  garage: 'garage-variant',
  utility: 'water-boiler',
  exterior: 'home-outline',
  plot: 'land-plots',
  other: 'door',
};
