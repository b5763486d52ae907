import { useController } from "react-hook-form";
import Field from "./Field";

/** A Field that belongs to a react-hook-form form. */
const FormField = ({ control, name, ...props }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
};

export default FormField;
