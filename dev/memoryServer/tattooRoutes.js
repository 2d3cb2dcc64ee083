import { canAddTattoo, redactForecast } from '../../domain/entitlements.js';
import { computeForecast } from '../../domain/forecast.js';
import { computeKirbyDesaiScore } from '../../domain/kirbyDesai.js';
import { toCanonicalJson } from '../../domain/ledger.js';
import { assertNoFieldErrors } from '../../domain/RuleViolation.js';
import { TATTOO_DEFAULTS, TATTOO_FIELDS } from '../../domain/tattoo.js';
import { validateTattoo } from '../../domain/validation.js';
import { assertBodyFields, assertIdAvailable, HttpError } from './HttpError.js';
import { deleteTattooRows, isPro, listSessions, listTattoos, requireTattoo } from './rows.js';

const REQUIRED_FIELDS = ['id', ...TATTOO_FIELDS.filter((field) => !(field in TATTOO_DEFAULTS))];
const IGNORED_FIELDS = ['id', 'userId', 'kdScore', 'createdAt', 'revision', 'deleted'];
const OPTIONAL_FIELDS = [...TATTOO_FIELDS, ...IGNORED_FIELDS];

const toTattooResponse = ({ creationJson, ...tattoo }) => tattoo;

function normalizeTattoo(source) {
  const fields = Object.fromEntries(TATTOO_FIELDS.map((field) => [field, source[field]]));
  assertNoFieldErrors(validateTattoo(fields));
  return { ...fields, name: fields.name.trim(), kdScore: computeKirbyDesaiScore(fields) };
}

/**
 * @param {import('./rows.js').Rows} rows
 * @returns {import('./createMemoryServer.js').Routes}
 */
export function createTattooRoutes(rows) {
  return {
    'GET /tattoos': ({ user }) => [200, { tattoos: listTattoos(rows, user).map(toTattooResponse) }],

    'POST /tattoos': ({ user, body }) => {
      assertBodyFields(body, REQUIRED_FIELDS, OPTIONAL_FIELDS);
      const fields = {
        ...normalizeTattoo({ ...TATTOO_DEFAULTS, ...body }),
        id: body.id.toLowerCase(),
        userId: user.id,
      };
      const creationJson = toCanonicalJson(fields);
      const existing = rows.tattoos.find(({ id }) => id === fields.id);
      if (existing?.creationJson === creationJson) return [201, toTattooResponse(existing)];
      assertIdAvailable(existing, 'id');
      if (!canAddTattoo({ isPro: isPro(user), tattooCount: listTattoos(rows, user).length })) {
        throw new HttpError(
          403,
          'subscription_required',
          'Subscribe to track more than one tattoo.',
        );
      }
      const tattoo = {
        ...fields,
        createdAt: new Date().toISOString(),
        deleted: false,
        revision: 1,
      };
      rows.tattoos.push({ ...tattoo, creationJson });
      return [201, tattoo];
    },

    'GET /tattoos/:id': ({ user, id }) => [200, toTattooResponse(requireTattoo(rows, user, id))],

    'PATCH /tattoos/:id': ({ user, id, body }) => {
      assertBodyFields(body, [], OPTIONAL_FIELDS);
      const tattoo = requireTattoo(rows, user, id);
      const edited = normalizeTattoo({ ...tattoo, ...body });
      if (TATTOO_FIELDS.some((field) => edited[field] !== tattoo[field])) tattoo.revision += 1;
      return [200, toTattooResponse(Object.assign(tattoo, edited))];
    },

    'DELETE /tattoos/:id': ({ user, id }) => {
      deleteTattooRows(rows, requireTattoo(rows, user, id).id);
      return [204];
    },

    'GET /tattoos/:id/forecast': ({ user, id }) => {
      const { goalFadePct } = requireTattoo(rows, user, id);
      const figures = computeForecast(listSessions(rows, id), goalFadePct);
      const forecast = { ...figures, tattooId: id, computedAt: new Date().toISOString() };
      return [200, redactForecast(forecast, isPro(user))];
    },
  };
}
