"""Makes payments while the deployment's processes are killed, then accounts for every kobo."""
