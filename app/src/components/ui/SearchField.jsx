import Field from "./Field";

/** A Field that narrows a list as one types. */
const SearchField = ({ onChange, ...props }) => (
  <Field
    role="searchbox"
    inputMode="search"
    enterKeyHint="search"
    autoCapitalize="none"
    autoCorrect={false}
    clearButtonMode="while-editing"
    onChangeText={onChange}
    {...props}
  />
);

export default SearchField;
