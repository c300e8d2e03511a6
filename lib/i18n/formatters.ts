import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import type { i18n as I18n } from 'i18next';

import { KIB } from '@/constants/limits';
import { getErrorDetails, type ErrorDetails } from '@/lib/errors';
import { getBaseName, getRelativePath } from '@/lib/files/paths';
import { findVolumeOfPath, type Volume } from '@/lib/volumes/volume';

const BYTE_UNIT_KEYS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes', 'terabytes'] as const;
const PATH_SEPARATOR = ' › ';

export interface Formatters {
  formatNumber(value: number): string;
  /** `ratio` is from 0 to 1. */
  formatPercent(ratio: number): string;
  formatBytes(sizeBytes: number): string;
  /** Day and month, with the year when it is not the current one. */
  formatDate(timestamp: number): string;
  /** Month and year. */
  formatMonth(timestamp: number): string;
  formatTime(timestamp: number): string;
  formatDateTime(timestamp: number): string;
  /** The time for today, the weekday within the last six days, otherwise the date. */
  formatRecentDate(timestamp: number): string;
  /** The two largest units: "4 h 12 min", "20 s". */
  formatDuration(durationSeconds: number): string;
  formatVolumeName(volume: Volume): string;
  /** "SD card › DCIM › Camera". */
  formatDirectory(directoryPath: string, volumes: readonly Volume[]): string;
  formatError(error: unknown): string;
  formatErrorDetails(details: ErrorDetails): string;
}

// Constructing an Intl formatter is slow on Hermes, so these two functions defer it until its first use.

function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions): (timestamp: number) => string {
  let dateFormat: Intl.DateTimeFormat | undefined;
  return (timestamp) => (dateFormat ??= new Intl.DateTimeFormat(locale, options)).format(timestamp);
}

function createNumberFormatter(locale: string, options: Intl.NumberFormatOptions): (value: number) => string {
  let numberFormat: Intl.NumberFormat | undefined;
  return (value) => (numberFormat ??= new Intl.NumberFormat(locale, options)).format(value);
}

export function createFormatters(i18n: I18n, locale: string): Formatters {
  const t = i18n.getFixedT(locale, 'common');
  const translateError = i18n.getFixedT(locale, 'errors');
  const formatNumber = createNumberFormatter(locale, { maximumFractionDigits: 1 });
  const formatDayAndMonth = createDateFormatter(locale, { day: 'numeric', month: 'short' });
  const formatFullDate = createDateFormatter(locale, { day: 'numeric', month: 'short', year: 'numeric' });
  const formatWeekday = createDateFormatter(locale, { weekday: 'short' });
  const formatTime = createDateFormatter(locale, { hour: 'numeric', minute: '2-digit' });

  function formatBytes(sizeBytes: number): string {
    let value = sizeBytes;
    let unitIndex = 0;
    while (Math.round(value) >= KIB && unitIndex < BYTE_UNIT_KEYS.length - 1) {
      value /= KIB;
      unitIndex += 1;
    }
    const hasFraction = unitIndex >= 2 && value < 100;
    return t(BYTE_UNIT_KEYS[unitIndex], { value: formatNumber(hasFraction ? value : Math.round(value)) });
  }

  function formatDate(timestamp: number): string {
    return isSameYear(timestamp, Date.now()) ? formatDayAndMonth(timestamp) : formatFullDate(timestamp);
  }

  function formatRecentDate(timestamp: number): string {
    const ageDays = differenceInCalendarDays(Date.now(), timestamp);
    if (ageDays === 0) return formatTime(timestamp);
    return ageDays > 0 && ageDays < 7 ? formatWeekday(timestamp) : formatDate(timestamp);
  }

  function formatDuration(durationSeconds: number): string {
    const totalSeconds = Math.round(durationSeconds);
    const hours = Math.floor(totalSeconds / 3600);
    const minutes = Math.floor(totalSeconds / 60) % 60;
    const seconds = hours > 0 ? 0 : totalSeconds % 60;
    const parts = [
      hours > 0 && t('hours', { value: hours }),
      minutes > 0 && t('minutes', { value: minutes }),
      (seconds > 0 || totalSeconds === 0) && t('seconds', { value: seconds }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  function formatVolumeName(volume: Volume): string {
    return volume.kind === 'usb' && volume.label !== '' ? volume.label : t(`volume_${volume.kind}`);
  }

  function formatDirectory(directoryPath: string, volumes: readonly Volume[]): string {
    const volume = findVolumeOfPath(volumes, directoryPath);
    if (!volume) return getBaseName(directoryPath);
    const segments = getRelativePath(directoryPath, volume.rootPath).split('/').filter(Boolean);
    return [formatVolumeName(volume), ...segments].join(PATH_SEPARATOR);
  }

  function formatErrorDetails({ code, parameters }: ErrorDetails): string {
    const values = Object.fromEntries(
      Object.entries(parameters).map(([key, value]) => [
        key,
        key.endsWith('Bytes') ? formatBytes(Number(value)) : value,
      ]),
    );
    return translateError(code, { replace: { name: getBaseName(String(parameters.path ?? '')), ...values } });
  }

  return {
    formatNumber,
    formatPercent: createNumberFormatter(locale, { style: 'percent' }),
    formatBytes,
    formatDate,
    formatMonth: createDateFormatter(locale, { month: 'long', year: 'numeric' }),
    formatTime,
    formatDateTime: (timestamp) => `${formatFullDate(timestamp)}, ${formatTime(timestamp)}`,
    formatRecentDate,
    formatDuration,
    formatVolumeName,
    formatDirectory,
    formatError: (error) => formatErrorDetails(getErrorDetails(error)),
    formatErrorDetails,
  };
}
