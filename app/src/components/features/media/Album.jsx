import { useNavigation } from "@react-navigation/native";
import { Keyboard, StyleSheet, View } from "react-native";
import { strings } from "@/locales";
import { layOutAlbum } from "@/services/media/albums";
import Tile from "./Tile";
import UploadControl from "./UploadControl";

const GAP = 2;

/** A message's photos, videos and GIFs, at their final size from the first frame. */
const Album = ({ message, onLongPress }) => {
  const navigation = useNavigation();
  const { width, rowHeight, rows } = layOutAlbum(message);
  const pictures = rows.flat();
  const { groupId, channelId, clientId, files } = message;

  const view = (mediaId) => {
    Keyboard.dismiss();
    navigation.navigate("Viewer", { groupId, channelId, mediaId });
  };

  const renderCell = (item, column) => {
    const index = pictures.indexOf(item);
    return (
      <View key={column} style={styles.cell}>
        <Tile
          item={item}
          slot={`${clientId}-${index}`}
          label={strings.media.nth(item.type, index, pictures.length)}
          onPress={files ? undefined : () => view(item.id)}
          onLongPress={onLongPress}
        />
        <UploadControl
          message={message}
          file={item}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  };

  return (
    <View testID="album" style={[styles.album, { width }]}>
      {rows.map((row, index) => (
        <View key={index} style={[styles.row, { height: rowHeight }]}>
          {row.map(renderCell)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  album: { maxWidth: "100%", gap: GAP },
  row: { flexDirection: "row", gap: GAP },
  cell: { flex: 1 },
});

export default Album;
