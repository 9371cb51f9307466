import { CustomerHome } from "@/components/home/customer-home";
import { LazyTab } from "@/components/navigation/lazy-tab";

export default function WalletScreen() {
  return (
    <LazyTab>
      <CustomerHome />
    </LazyTab>
  );
}
