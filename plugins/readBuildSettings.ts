import { number, object, string } from 'yup';

import type { TileSource } from '@/types/offline';

/** Only `store` has the published application id, so a `preview` build cannot be uploaded by mistake. */
export type AppVariant = 'preview' | 'store';

export interface BuildSettings {
  variant: AppVariant;
  buildNumber: number;
  tileSource: TileSource;
  /** A URL or e-mail address at which the tile provider can reach the publisher. */
  tileContact: string | undefined;
  androidMapsApiKey: string | undefined;
}

const DEFAULT_TILE_SOURCE: TileSource = {
  urlTemplate: 'https://tile.opentopomap.org/{z}/{x}/{y}.png',
  attribution: '© OpenStreetMap contributors, SRTM · © OpenTopoMap (CC BY-SA)',
  maxConnections: 2,
};
const MAX_TILE_CONNECTIONS = 8;

function hasTilePlaceholders(urlTemplate: string): boolean {
  const placeholders = urlTemplate.match(/\{[^}]*\}/g) ?? [];
  return placeholders.sort().join('') === '{x}{y}{z}';
}

const environmentSchema = object({
  APP_VARIANT: string<AppVariant>().oneOf(['preview', 'store']).default('preview'),
  BUILD_NUMBER: number().typeError('${path} must be a number').integer().min(1).default(1),
  TILE_URL_TEMPLATE: string()
    .default(DEFAULT_TILE_SOURCE.urlTemplate)
    .matches(/^https:\/\/\S+$/, '${path} must be an https:// URL')
    .test(
      'placeholders',
      '${path} must contain {z}, {x} and {y} once each, and no other placeholder',
      hasTilePlaceholders,
    ),
  TILE_ATTRIBUTION: string()
    .required('${path} is required when TILE_URL_TEMPLATE is set')
    .when('TILE_URL_TEMPLATE', {
      is: DEFAULT_TILE_SOURCE.urlTemplate,
      then: (schema) => schema.default(DEFAULT_TILE_SOURCE.attribution),
    }),
  TILE_MAX_CONNECTIONS: number()
    .typeError('${path} must be a number')
    .integer()
    .min(1)
    .max(MAX_TILE_CONNECTIONS)
    .default(DEFAULT_TILE_SOURCE.maxConnections),
  TILE_CONTACT: string()
    .matches(/^[ -~]+$/, '${path} must be printable ASCII, because it is sent in a header')
    .when('APP_VARIANT', {
      is: 'store',
      then: (schema) => schema.required('${path} is required when APP_VARIANT is store'),
    }),
  ANDROID_MAPS_API_KEY: string(),
});

/** Throws an error that names the invalid variable. A blank variable counts as unset. */
export function readBuildSettings(environment: Partial<Record<string, string>>): BuildSettings {
  const names = Object.keys(environmentSchema.fields);
  const values = environmentSchema.validateSync(
    Object.fromEntries(names.map((name) => [name, environment[name]?.trim() || undefined])),
  );
  return {
    variant: values.APP_VARIANT,
    buildNumber: values.BUILD_NUMBER,
    tileSource: {
      urlTemplate: values.TILE_URL_TEMPLATE,
      attribution: values.TILE_ATTRIBUTION,
      maxConnections: values.TILE_MAX_CONNECTIONS,
    },
    tileContact: values.TILE_CONTACT,
    androidMapsApiKey: values.ANDROID_MAPS_API_KEY,
  };
}
