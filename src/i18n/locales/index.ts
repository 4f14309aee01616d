import type { ResourceLanguage } from 'i18next';
import type { Language } from '../../domain/records';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { pt } from './pt';

export const CATALOGS: Record<Language, ResourceLanguage> = { en, es, pt, fr, de };
