import { type ReactNode, useState } from "react";
import { DateCalendar } from "@/components/forms/DateCalendar";
import { Button } from "@/components/ui/Button";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { addDays, getCalendarDate } from "@/domain/groups/groupDates";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useServices } from "@/hooks/useServices";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { getServerTime } from "@/store/chase/serverClock";

const DEFAULT_EXTENSION_DAYS = 7;

export function ExtendSheet({ group, onClose }: { group: Group; onClose: () => void }): ReactNode {
  const services = useServices();
  const enqueueWrite = useEnqueueWrite();
  const [today] = useState(() => getCalendarDate(getServerTime(services), group.timeZone));
  const earliestDate = group.endDate > today ? group.endDate : today;
  const [endDate, setEndDate] = useState(addDays(earliestDate, DEFAULT_EXTENSION_DAYS));

  function extendGroup(): void {
    enqueueWrite({ endDate, groupId: group.id, kind: "extendGroup" });
    onClose();
  }

  return (
    <ModalSheet isVisible onClose={onClose} title={groupsText.detail.extend}>
      <DateCalendar minDate={earliestDate} onChange={setEndDate} value={endDate} />
      <Button label={groupsText.detail.extendTo(endDate)} onPress={extendGroup} />
    </ModalSheet>
  );
}
