"""PaymentProvider for the HTTP API of Monnify. Its vocabulary stays inside this package."""
