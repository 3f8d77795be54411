import { createContext, useContext, useEffect } from 'react';
import { useController } from 'react-hook-form';

export const FormContext = createContext(null);

function Bound({ Control, name, onChange, ...props }) {
  const { control, shownFields, submit, clearErrors } = useContext(FormContext);
  const { field, fieldState } = useController({ control, name });
  const { ref: inputRef, value, onChange: setValue } = field;
  useEffect(() => {
    shownFields.add(name);
    return () => shownFields.delete(name);
  }, [shownFields, name]);
  return (
    <Control
      inputRef={inputRef}
      onEnter={submit}
      value={value}
      error={fieldState.error?.message ?? fieldState.error?.root?.message}
      onChange={(next) => {
        setValue(next);
        if (fieldState.error) clearErrors(name);
        onChange?.(next);
      }}
      {...props}
    />
  );
}

/** A control that takes `value`, `onChange` and `error` also works by `name` inside a Form. */
export function bindable(Control) {
  return function BindableField(props) {
    return props.name ? <Bound Control={Control} {...props} /> : <Control {...props} />;
  };
}
