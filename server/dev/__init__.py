"""Development entry points, fake gateways and sample data. The product runs without them."""
