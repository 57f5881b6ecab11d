import { defectFormSchema, type DefectFormInput, type DefectFormOutput } from '@lotmark/domain';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useDraft, useDraftEditor } from '../../context/draft-scope';
import { useZodForm } from '../common/use-zod-form';

/** A form whose every change goes into the draft, so that it survives a process kill. */
export function useDefectForm(
  initialValues: DefectFormInput,
): UseFormReturn<DefectFormInput, unknown, DefectFormOutput> {
  const editor = useDraftEditor();
  const form = useZodForm(defectFormSchema, initialValues);
  const { subscribe, setValue } = form;
  const { isSubmitted } = form.formState;
  const photoKeys = useDraft((draft) => draft.defectForm?.values.photoKeys);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values: { photoKeys: _photoKeys, ...typedValues } }) =>
          editor.updateDefectForm(typedValues),
      }),
    [editor, subscribe],
  );

  // Photos flow the other way: the camera and the viewer change them in the draft.
  useEffect(() => {
    if (photoKeys) setValue('photoKeys', photoKeys, { shouldValidate: isSubmitted });
  }, [isSubmitted, photoKeys, setValue]);

  return form;
}
