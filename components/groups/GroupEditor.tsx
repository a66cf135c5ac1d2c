import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import moment from "moment-timezone";
import { type ReactNode, useState } from "react";
import { object, string } from "yup";
import { DateCalendar } from "@/components/forms/DateCalendar";
import { SubmitButton } from "@/components/forms/SubmitButton";
import { TextField } from "@/components/forms/TextField";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { addDays, getCalendarDate } from "@/domain/groups/groupDates";
import { useEnqueueWrite } from "@/hooks/account/useAccountQuery";
import { useServices } from "@/hooks/useServices";
import { useUnsavedChangesGuard } from "@/hooks/useUnsavedChangesGuard";
import { commonText } from "@/i18n/common";
import { groupsText } from "@/i18n/groups";
import type { Group } from "@/services/account/applyWrites";
import { getServerTime } from "@/store/chase/serverClock";
import { GroupPictureField } from "./GroupPictureField";

type GroupValues = Pick<Group, "endDate" | "imageId" | "name" | "startDate" | "type">;

const text = groupsText.editor;
const GROUP_TYPES = ["team", "event"] as const;
const DATE_FIELDS = ["startDate", "endDate"] as const;
const DEFAULT_DAY_COUNTS = { event: 7, team: 365 };

const groupSchema = object({
  endDate: string()
    .required()
    .test("order", text.dateOrder, (endDate, { parent }) => endDate >= parent.startDate),
  name: string().trim().required(text.nameLength).min(3, text.nameLength).max(40, text.nameLength),
});

/** Returns the fields that differ, because an admin may change the name but not the dates. */
function getChanges(values: GroupValues, group: Group): Partial<GroupValues> {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => value !== group[key as keyof GroupValues])
  );
}

/** Creates a group, or edits `group`. */
export function GroupEditor({ group }: { group?: Group }): ReactNode {
  const services = useServices();
  const enqueueWrite = useEnqueueWrite();
  const [timeZone] = useState(() => moment.tz.guess());
  const [today] = useState(() => getCalendarDate(getServerTime(services), timeZone));
  const [openDateField, setOpenDateField] = useState<"startDate" | "endDate" | null>(null);

  const form = useFormik<GroupValues>({
    initialValues: {
      endDate: group?.endDate ?? addDays(today, DEFAULT_DAY_COUNTS.team),
      imageId: group?.imageId ?? null,
      name: group?.name ?? "",
      startDate: group?.startDate ?? today,
      type: group?.type ?? "team",
    },
    onSubmit: (typedValues) => saveGroup({ ...typedValues, name: typedValues.name.trim() }),
    validationSchema: groupSchema,
  });
  const { dirty, errors, setFieldValue, setValues, touched, values } = form;
  const closeScreen = useUnsavedChangesGuard(dirty);

  function saveGroup(savedValues: GroupValues): void {
    if (savedValues.imageId && savedValues.imageId !== group?.imageId) {
      enqueueWrite({ imageId: savedValues.imageId, kind: "uploadImage" });
    }
    if (group) {
      enqueueWrite({
        changes: getChanges(savedValues, group),
        groupId: group.id,
        kind: "updateGroup",
      });
      closeScreen();
    } else {
      const id = services.createId();
      enqueueWrite({ group: { ...savedValues, id, timeZone }, kind: "createGroup" });
      closeScreen(() => router.replace(`/groups/${id}`));
    }
  }

  function selectType(type: Group["type"]): void {
    const endDate = touched.endDate
      ? values.endDate
      : addDays(values.startDate, DEFAULT_DAY_COUNTS[type]);
    setValues({ ...values, endDate, type });
  }

  function selectDate(field: "startDate" | "endDate", date: string): void {
    form.setFieldTouched(field, true, false);
    setFieldValue(field, date);
    setOpenDateField(null);
  }

  return (
    <FormikProvider value={form}>
      <Screen
        footer={<SubmitButton label={group ? commonText.save : groupsText.list.create} />}
        kind="modal"
        title={group ? text.editTitle : text.createTitle}
      >
        <GroupPictureField />
        <TextField label={text.name} name="name" />
        {group ? null : (
          <Section footnote={text.typeHints[values.type]} title={text.type}>
            <SegmentedControl
              label={text.type}
              onChange={selectType}
              options={GROUP_TYPES.map((value) => ({ label: groupsText.types[value], value }))}
              value={values.type}
            />
          </Section>
        )}
        {group?.role === "admin" ? null : (
          <Section footnote={text.datesHint} title={text.dates}>
            <ListGroup>
              {DATE_FIELDS.map((field) => (
                <ListRow
                  icon={field === "startDate" ? "calendar-start" : "calendar-end"}
                  key={field}
                  onPress={() => setOpenDateField(field)}
                  subtitle={groupsText.date(values[field])}
                  title={text[field]}
                />
              ))}
            </ListGroup>
            {errors.endDate ? (
              <AppText color="error" role="alert" variant="caption">
                {errors.endDate}
              </AppText>
            ) : null}
          </Section>
        )}
      </Screen>
      {openDateField ? (
        <ModalSheet isVisible onClose={() => setOpenDateField(null)} title={text[openDateField]}>
          <DateCalendar
            onChange={(date) => selectDate(openDateField, date)}
            value={values[openDateField]}
          />
        </ModalSheet>
      ) : null}
    </FormikProvider>
  );
}
