import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { NAME_INPUT, OWN_EMAIL_INPUT } from '@/components/form/inputKinds';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { attempt } from '@/components/overlay/attempt';
import { askToDelete } from '@/components/overlay/overlays';
import { Found } from '@/components/states/Found';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { profileForm, profileToForm } from '@/schemas/forms/profileForm';
import type { Profile } from '@/services/profile.service';
import { useMembership } from '@/store/membership';
import { CountryField } from './CountryField';
import { ProfilePhoto } from './ProfilePhoto';
import { useProfile } from './useProfile';

function PhotoCard({ profile }: { profile: Profile }): ReactNode {
  const t = useWords();
  const { pickPhoto, setPhoto } = useServices().profile;

  async function confirmRemoval(): Promise<void> {
    if (await askToDelete(t('profile.removePhotoQuestion'))) await attempt(() => setPhoto(undefined));
  }

  return (
    <Card className="items-center gap-3 p-4">
      <ProfilePhoto profile={profile} size={104} />
      <View className="flex-row flex-wrap justify-center gap-2">
        <Button
          kind="tinted"
          compact
          icon="image-outline"
          label={t(profile.photoPath ? 'profile.changePhoto' : 'profile.choosePhoto')}
          onPress={() => attempt(pickPhoto, t('profile.photoFailed'))}
        />
        {profile.photoPath && (
          <Button
            kind="danger"
            compact
            icon="trash-outline"
            label={t('profile.removePhoto')}
            onPress={confirmRemoval}
          />
        )}
      </View>
    </Card>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const t = useWords();
  const { save } = useServices().profile;
  const email = useMembership(({ account }) => profile.email ?? account?.email ?? undefined);
  const form = useSchemaForm(() => [profileForm, profileToForm({ ...profile, email })]);
  // A profile that was never saved has no rev, and one that arrives meanwhile is unseen all the same.
  const [baseRev] = useState(profile.rev ?? '');
  const { control } = form;
  return (
    <FormScreen title={t('profile.title')} form={form} isEdit save={(fields) => save(fields, baseRev)}>
      <PhotoCard profile={profile} />
      <Card>
        <TextField {...NAME_INPUT} control={control} name="name" label={t('form.name')} autoComplete="name" />
        <TextField {...OWN_EMAIL_INPUT} control={control} name="email" label={t('form.email')} />
        <CountryField />
        <TextField {...NAME_INPUT} control={control} name="city" label={t('profile.city')} />
      </Card>
    </FormScreen>
  );
}

export function ProfileScreen(): ReactNode {
  return <Found query={useProfile()}>{(profile) => <ProfileForm profile={profile} />}</Found>;
}
