import { useController } from 'react-hook-form';
import { useValidationText } from '../hooks/useValidationText.js';
import { TextField } from './TextField.js';

/** Binds a field component to the react-hook-form field `name`, and translates its error. */
export function FormField({ control, name, component: Field = TextField, ...fieldProps }) {
  const getValidationText = useValidationText();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      error={getValidationText(fieldState.error)}
      {...fieldProps}
    />
  );
}
