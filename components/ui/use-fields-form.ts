import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  useWatch,
} from 'react-hook-form';
import type * as z from 'zod';
import type { FieldProps } from '@/components/ui/Field';

export interface FieldsForm<Values> {
  readonly values: Values;
  readonly isDirty: boolean;
  /** An error is on show. An untouched form has none, so its Save stays enabled and can point them out. */
  readonly hasErrors: boolean;
  /** Spread onto any input. */
  field<Name extends keyof Values & string>(name: Name): Omit<FieldProps<Values[Name]>, 'label'>;
  submit(onValid: (values: Values) => void): () => void;
  /** Starts afresh from these values. */
  reset(values: Values): void;
}

/** A form that is checked by the same schema as the stored record. */
export function useFieldsForm<Values extends FieldValues>(
  schema: z.ZodType<Values, Values>,
  initial: NoInfer<Values>,
  /** An email or a password is wrong until its last character, so such a form waits for the first submit. */
  firstCheck: 'onChange' | 'onSubmit' = 'onChange',
): FieldsForm<Values> {
  const form = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, dirtyFields, isDirty, isSubmitted } = form.formState;

  function errorOf(name: string): string | undefined {
    const isUntouchedBlank = values[name] === '' && !isSubmitted && !(name in dirtyFields);
    return isUntouchedBlank ? undefined : (errors[name]?.message as string | undefined);
  }

  return {
    values,
    isDirty,
    hasErrors: Object.keys(errors).some(errorOf),
    field: (name) => ({
      value: values[name],
      error: errorOf(name),
      onChange(value) {
        form.setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
        });
        // Every field, since moving a start date can make the end date wrong.
        if (firstCheck === 'onChange' || isSubmitted) void form.trigger();
      },
    }),
    submit: (onValid) => () => void form.handleSubmit((valid) => onValid(valid))(),
    reset: (fresh) => form.reset(fresh),
  };
}
