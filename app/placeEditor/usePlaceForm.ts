import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Place } from '@/domain/place';

import { getDefaultValues, placeFormSchema, type PlaceFormValues } from './placeForm';
import { usePositionLookup } from '@/hooks/usePositionLookup';

/** The form, and the lookup that fills in its position fields. */
export function usePlaceForm(initialPlace: Place | undefined) {
  const form = useForm<PlaceFormValues>({
    resolver: zodResolver(placeFormSchema),
    defaultValues: getDefaultValues(initialPlace),
    mode: 'onChange',
  });

  const lookup = usePositionLookup(({ latitude, longitude, address }) => {
    const options = { shouldDirty: true };
    form.setValue('latitude', latitude, options);
    form.setValue('longitude', longitude, options);
    form.setValue('address', address, options);
    form.setValue('addressQuery', address, options);
    void form.trigger(['latitude', 'longitude', 'address', 'addressQuery']);
  });

  return { form, lookup };
}
