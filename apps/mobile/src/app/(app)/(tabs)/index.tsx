import { CustomerHome } from "@/components/home/customer-home";

export default function HomeScreen() {
  return <CustomerHome />;
}
