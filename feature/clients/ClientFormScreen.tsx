import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { EMAIL_INPUT, NAME_INPUT } from '@/components/form/inputKinds';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Found } from '@/components/states/Found';
import { goBack } from '@/hooks/goBack';
import { useSnapshot } from '@/hooks/useBookQuery';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { clientForm, clientToForm } from '@/schemas/forms/clientForm';
import type { Client } from '@/schemas/records';
import { BirthDateField } from './components/BirthDateField';
import { DuplicateNotice } from './components/DuplicateNotice';
import { pickedContact, useContacts, type ContactPrefill } from './useContacts';

function ClientForm({ client, contact }: { client?: Client; contact?: ContactPrefill }): ReactNode {
  const t = useWords();
  const { book, clients } = useServices();
  const { offerToSave } = useContacts();
  const [id] = useState(() => client?.id ?? book.newId());
  const form = useSchemaForm(() => [clientForm(book.today()), clientToForm(client ?? contact)]);
  const { control } = form;

  return (
    <FormScreen
      title={t(client ? 'clients.edit' : 'clients.new')}
      form={form}
      isEdit={!!client}
      save={(fields) => clients.save({ id, fields, baseRev: client?.rev }, contact?.contactId)}
      onSaved={(saved) => {
        if (client) goBack();
        else router.replace(`/clients/${id}`);
        if (!saved.isLinked) void offerToSave(saved.client);
      }}>
      <Card>
        <TextField
          {...NAME_INPUT}
          control={control}
          name="name"
          label={t('form.name')}
          autoFocus={!client && !contact}
        />
        <TextField control={control} name="phone" label={t('clientForm.phone')} inputMode="tel" autoComplete="off" />
        <TextField {...EMAIL_INPUT} control={control} name="email" label={t('form.email')} />
        <TextField multiline control={control} name="notes" label={t('form.notes')} />
        <DuplicateNotice clientId={id} />
      </Card>
      <BirthDateField />
    </FormScreen>
  );
}

export function NewClientScreen(): ReactNode {
  const { from } = useLocalSearchParams<{ from?: string }>();
  return <ClientForm contact={from === 'contact' ? pickedContact() : undefined} />;
}

export function EditClientScreen(): ReactNode {
  const t = useWords();
  const { clients } = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found query={useSnapshot([id], () => clients.find(id))} missingTitle={t('faults.missing.client')}>
      {(client) => <ClientForm client={client} />}
    </Found>
  );
}
