import { View } from "react-native";
import Glyph from "./Glyph";
import Row from "./Row";
import Section from "./Section";

/** One of several values, a row each. `options` maps each value to its words. */
const RadioRows = ({ label, options, value, onChange }) => (
  <Section title={label}>
    <View role="radiogroup" aria-label={label}>
      {Object.entries(options).map(([option, title]) => (
        <Row
          key={option}
          role="radio"
          aria-checked={option === value}
          title={title}
          onPress={() => onChange(option)}
        >
          <Glyph
            name={option === value ? "radio-button-on" : "radio-button-off"}
            size={24}
            tone="link"
          />
        </Row>
      ))}
    </View>
  </Section>
);

export default RadioRows;
