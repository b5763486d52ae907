import { useLinkProps } from "@react-navigation/native";
import Label from "@/components/ui/Label";

/** Words that lead to a screen; on the web, a real link. */
const RouteLink = ({ screen, params, ...props }) => (
  <Label {...useLinkProps({ screen, params })} {...props} />
);

export default RouteLink;
