import Label from "@/components/ui/Label";
import { formatLength } from "@/services/media/format";

const STEADY_DIGITS = { fontVariant: ["tabular-nums"] };

/** A running time counts whole seconds, as a stopwatch does. At 0 it gives way to `lengthMs`. */
const NoteTime = ({ ms, lengthMs = 0, style, ...props }) => (
  <Label size="small" style={[STEADY_DIGITS, style]} {...props}>
    {formatLength(ms > 0 ? ms - (ms % 1000) : lengthMs)}
  </Label>
);

export default NoteTime;
