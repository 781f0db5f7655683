import { z } from 'zod';
import { recordSchemas, type Fields } from '../records';
import { field } from './field';

const { shape } = recordSchemas.profile;

export const profileForm = z.object({
  name: field(shape.name),
  email: field(shape.email),
  country: field(shape.country),
  city: field(shape.city),
});

export function profileToForm(profile: Fields<'profile'>): z.input<typeof profileForm> {
  const { name = '', email = '', country = '', city = '' } = profile;
  return { name, email, country, city };
}
