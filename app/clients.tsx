import { ClientSheet } from "@/components/setup/ClientSheet";
import { SetupList } from "@/components/setup/SetupList";
import { UsersIcon } from "@/components/ui/icons";
import { useClients } from "@/hooks/reads";

export default function Clients() {
  return (
    <SetupList
      title="Clients"
      noun="client"
      icon={UsersIcon}
      emptyMessage="A client is whoever a mission is for."
      items={useClients()}
      details={(client) => [client.notes]}
      sheet={(client) => <ClientSheet client={client} />}
    />
  );
}
