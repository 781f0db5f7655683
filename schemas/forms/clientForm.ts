import { z } from 'zod';
import { problem } from '../problem';
import { recordSchemas, type Fields } from '../records';
import { field } from './field';

const { shape } = recordSchemas.clients;

const birthDateForm = z
  .object({ day: z.string().trim(), month: z.string(), year: z.string().trim() })
  .refine(({ day, month, year }) => (day && month) || !(day || month || year), problem('dayAndMonth'))
  .refine(({ year }) => year.length === 0 || year.length === 4, problem('fullYear'))
  .transform(({ day, month, year }) =>
    month ? `${year || '-'}-${month}-${day.padStart(2, '0')}`.normalize('NFKC') : undefined
  )
  .pipe(shape.birthDate);

const details = z.object({
  name: shape.name,
  phone: field(shape.phone),
  email: field(shape.email),
  birthDate: birthDateForm,
  notes: field(shape.notes),
});

export type ClientFormValues = z.input<typeof details>;
export type ClientDetails = Omit<Fields<'clients'>, 'ownerId'>;

export function clientForm(today: string): z.ZodType<ClientDetails, ClientFormValues> {
  return details.extend({ birthDate: birthDateForm.refine((date) => !date || date <= today, problem('notBornYet')) });
}

export function clientToForm(client: Partial<ClientDetails> = {}): ClientFormValues {
  const [, year = '', month = '', day = ''] = /^(\d*)-+(\d\d)-0?(\d+)$/.exec(client.birthDate ?? '') ?? [];
  return {
    name: client.name ?? '',
    phone: client.phone ?? '',
    email: client.email ?? '',
    birthDate: { day, month, year },
    notes: client.notes ?? '',
  };
}
