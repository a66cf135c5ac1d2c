import { type ReactNode, useState } from "react";
import { Avatar } from "@/components/account/Avatar";
import { TextBox } from "@/components/forms/TextBox";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { filterByName } from "@/domain/groups/filterByName";
import { groupsText } from "@/i18n/groups";
import type { ApiSchemas } from "@/services/api/client";

const MAX_LISTED_COUNT = 5;
const text = groupsText.flights;

interface PilotSearchProps {
  onSelect: (pilotId: string) => void;
  pilots: ApiSchemas["Person"][];
}

function PilotMatches({ onSelect, pilots }: PilotSearchProps): ReactNode {
  const [search, setSearch] = useState("");
  const matches = filterByName(pilots, search).slice(0, MAX_LISTED_COUNT);
  return (
    <>
      <TextBox
        autoCorrect={false}
        autoFocus
        isLabelHidden
        label={text.pilotName}
        onChangeText={setSearch}
        placeholder={text.pilotName}
        value={search}
      />
      {matches.length === 0 ? (
        <AppText color="secondaryText" isCentered>
          {groupsText.members.noMatch}
        </AppText>
      ) : (
        <ListGroup>
          {matches.map(({ displayName, id }) => (
            <ListRow
              key={id}
              leading={<Avatar name={displayName} />}
              onPress={() => onSelect(id)}
              title={displayName}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

/** A button that opens a search among the pilots of an event. */
export function PilotSearch({ onSelect, pilots }: PilotSearchProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectPilot(pilotId: string): void {
    setIsOpen(false);
    onSelect(pilotId);
  }

  return (
    <>
      <IconButton icon="magnify" label={text.findPilot} onPress={() => setIsOpen(true)} />
      <ModalSheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={text.findPilot}>
        <PilotMatches onSelect={selectPilot} pilots={pilots} />
      </ModalSheet>
    </>
  );
}
