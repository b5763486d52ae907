import ActionButton from "@/components/ui/ActionButton";
import Face from "@/components/ui/Face";
import Row from "@/components/ui/Row";
import Tile from "@/components/ui/Tile";

/** Someone who is shut out, with the button that lets them back. */
const PardonRow = ({ person, ...button }) => (
  <Tile>
    <Row
      leading={<Face person={person} size={35} />}
      title={person.displayName}
    >
      <ActionButton kind="secondary" {...button} />
    </Row>
  </Tile>
);

export default PardonRow;
