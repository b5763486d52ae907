import ConnectionRow from "@/components/features/ConnectionRow";

/** What follows a person from screen to screen, under each header. */
const HeaderRows = () => (
  <>
    <ConnectionRow />
  </>
);

export default HeaderRows;
