import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { Image, useWindowDimensions, View } from "react-native";
import { snapshotOf } from "@/packages/store/library";
import type { ProjectDocument } from "@/packages/timeline/schema";

const SHORT_SIDE_PX = 540;

export function PictureFrame({ share, children }: { share: number; children: ReactNode }): ReactElement {
  const height = Math.round(useWindowDimensions().height * share);
  return (
    <View className="overflow-hidden rounded-lg bg-stage" style={{ height }}>
      {children}
    </View>
  );
}

/** The cover frame, in the document's shape. */
export function Poster({ document }: { document: ProjectDocument }): ReactElement {
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    // Whatever is wrong with the project, the export itself names it.
    snapshotOf(document, SHORT_SIDE_PX, controller.signal).then(setUri, () => {});
    return () => controller.abort();
  }, [document]);
  return (
    <PictureFrame share={0.24}>
      {uri && <Image aria-hidden alt="" source={{ uri }} resizeMode="contain" className="absolute inset-0" />}
    </PictureFrame>
  );
}
