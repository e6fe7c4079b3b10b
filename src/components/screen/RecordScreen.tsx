import { useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { NotFoundScreen } from "./NotFoundScreen";
import { navigateBack } from "./navigation";
import { ScreenFrame } from "./Screen";

interface RecordScreenProps<Item> {
  record: Item | undefined;
  /** Names the kind of record, such as "Cable". */
  subject: string;
  renderRecord: (record: Item) => ReactElement;
}

/** The screen of one record. It leaves the stack when that record is deleted, from anywhere. */
export function RecordScreen<Item>({
  record,
  subject,
  renderRecord,
}: RecordScreenProps<Item>): ReactElement {
  const [didExist] = useState(record !== undefined);
  const isFocused = useIsFocused();
  const isDeleted = didExist && record === undefined;

  useEffect(() => {
    if (isDeleted && isFocused) navigateBack();
  }, [isDeleted, isFocused]);

  if (record !== undefined) return renderRecord(record);
  return isDeleted ? <ScreenFrame /> : <NotFoundScreen subject={subject} />;
}
