/** What a live item gets when staff fill in only its road, kind and km marker. */
import type { Severity } from '@lajur/core/schemas';

export const EXPIRY_HOURS = [1, 2, 6, 24];
export const DEFAULT_EXPIRY_HOURS = 2;

/** Drivers read `text`, so it is Indonesian in either language of the back office. */
export const LIVE_DEFAULTS: Partial<Record<string, { severity: Severity; text: string }>> = {
  congestion: { severity: 'info', text: 'Lalu lintas padat.' },
  accident: { severity: 'warning', text: 'Ada kecelakaan. Kurangi kecepatan.' },
  roadworks: { severity: 'info', text: 'Ada pekerjaan jalan. Kurangi kecepatan.' },
  contraflow: { severity: 'info', text: 'Contraflow diberlakukan. Ikuti arahan petugas.' },
  flooding: { severity: 'warning', text: 'Ada genangan air. Kurangi kecepatan.' },
  closure: { severity: 'closure', text: 'Jalan ditutup. Ikuti arahan petugas.' },
};
