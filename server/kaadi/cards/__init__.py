"""Scratch cards: serials, PINs, issuing and redemption."""
