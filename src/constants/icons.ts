import type Ionicons from '@expo/vector-icons/Ionicons';

import type { PaymentMethod, ReportType, TransitMode, VehicleType } from '../models/api';

export type IconName = keyof typeof Ionicons.glyphMap;

export const MODE_ICONS: Record<TransitMode, IconName> = {
  bus: 'bus',
  transmetro: 'bus',
  metro: 'subway',
};

export const REPORT_ICONS: Record<ReportType, IconName> = { saw_pass: 'eye', boarded: 'enter' };

export const PAYMENT_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  transit_card: 'card-outline',
  qr: 'qr-code-outline',
};

export function getVehicleIcon(type: VehicleType, mode: TransitMode): IconName {
  return type === 'trip' ? MODE_ICONS[mode] : REPORT_ICONS[type];
}
