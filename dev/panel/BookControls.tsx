import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { toast } from '@/components/overlay/overlays';
import { useServices } from '@/hooks/useServices';
import { addPeople } from '../book/addPeople';
import { generatePeople } from '../book/generatePeople';
import { PEOPLE, type Person } from '../book/people';
import { Group } from './controls';

export function BookControls({ close }: { close(): void }): ReactNode {
  const { book } = useServices();
  const { control, getValues } = useForm({ defaultValues: { clients: '5000', visitsEach: '10', seed: '1' } });
  const { mutate, isPending } = useMutation({
    mutationFn: (people: Person[]) => addPeople(book, people),
    onError: (error) => toast(error.message.slice(0, 200)),
    onSettled: close,
  });

  function generate(): void {
    const { clients, visitsEach, seed } = getValues();
    mutate(generatePeople({ clients: Number(clients), visitsEach: Number(visitsEach), seed: Number(seed) }));
  }

  return (
    <Group title="Book">
      <Button compact label="Load the sample book" disabled={isPending} onPress={() => mutate(PEOPLE)} />
      <View className="w-full flex-row items-end gap-2">
        <TextField control={control} name="clients" label="How many" inputMode="numeric" className="flex-[4]" />
        <TextField control={control} name="visitsEach" label="Visits each" inputMode="numeric" className="flex-[4]" />
        <TextField control={control} name="seed" label="Seed" inputMode="numeric" className="flex-[3]" />
        <Button compact kind="tinted" label="Generate" busy={isPending} onPress={generate} />
      </View>
    </Group>
  );
}
