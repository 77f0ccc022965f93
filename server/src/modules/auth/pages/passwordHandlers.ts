import type { Database } from '../../../database/client.js';
import { createRouter } from '../../../http/router.js';
import { passwordSchema } from '../../users/schemas.js';
import { readFormFields } from '../formFields.js';
import { findPasswordLink, PASSWORD_PAGE_PATH, redeemPasswordLink } from '../passwordLinks.js';
import {
  PASSWORD_LENGTH_MESSAGE,
  PASSWORD_MISMATCH_MESSAGE,
  renderInvalidPasswordLink,
  renderPasswordForm,
  renderPasswordSaved,
} from './passwordViews.js';

function getErrorMessage(password: string, confirmation: string): string | undefined {
  if (!passwordSchema.safeParse(password).success) return PASSWORD_LENGTH_MESSAGE;
  return password === confirmation ? undefined : PASSWORD_MISMATCH_MESSAGE;
}

/** Only a POST redeems the link, because mail scanners open links before the user does. */
export function createPasswordRouter(database: Database) {
  return createRouter().on(['GET', 'POST'], PASSWORD_PAGE_PATH, async context => {
    const formFields = await readFormFields(context);
    const token = formFields.token ?? context.req.query('token') ?? '';
    const link = await findPasswordLink(database, token);
    if (!link) return context.html(renderInvalidPasswordLink(), 400);
    if (context.req.method !== 'POST') return context.html(renderPasswordForm(token, link.email));

    const { password = '', confirmation = password } = formFields;
    const errorMessage = getErrorMessage(password, confirmation);
    if (errorMessage) return context.html(renderPasswordForm(token, link.email, errorMessage), 422);
    const isRedeemed = await redeemPasswordLink(database, link, password);
    if (!isRedeemed) return context.html(renderInvalidPasswordLink(), 400);
    return context.html(renderPasswordSaved());
  });
}
