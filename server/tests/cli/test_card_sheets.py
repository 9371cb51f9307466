import pypdfium2
import pytest
import zxingcpp

from dev.factories import create_customer
from tests.helpers.agents import post_allocation, post_sale
from tests.helpers.commands import run_command
from tests.helpers.issuing import assert_nothing_issued, list_file_names, run_issue
from tests.helpers.requests import post_deposit
from tests.helpers.state import delete_all_rows

PRINT_SCALE = 300 / 72


@pytest.fixture
def output_path(tmp_path):
    return tmp_path / "batch.pdf"


@pytest.fixture
def partial_path(group, output_path):
    run_issue(group.super_agent, output_path, quantity=1)
    return output_path.rename(f"{output_path}.partial")


def decode_first_sheet(path, barcode_format):
    image = pypdfium2.PdfDocument(path)[0].render(scale=PRINT_SCALE).to_pil()
    return sorted(barcode.text for barcode in zxingcpp.read_barcodes(image, barcode_format))


def test_printed_card_can_be_sold_by_its_barcode_and_deposited_by_its_qr_code(
    client, group, output_path
):
    run_issue(group.super_agent, output_path, quantity=1)
    [serial] = decode_first_sheet(output_path, zxingcpp.BarcodeFormat.Code128)
    [card_pin] = decode_first_sheet(output_path, zxingcpp.BarcodeFormat.QRCode)
    post_allocation(client, group, 1)
    post_sale(client, group.agent, serial)

    response = post_deposit(client, create_customer(), card_pin)

    assert (response.json["status"], response.json["amountKobo"]) == ("successful", 50_000)


def test_card_states_its_value_serial_and_the_pin_in_its_qr_code(group, output_path):
    run_issue(group.super_agent, output_path, quantity=1, denomination="5,000")

    text = pypdfium2.PdfDocument(output_path)[0].get_textpage().get_text_bounded()

    [card_pin] = decode_first_sheet(output_path, zxingcpp.BarcodeFormat.QRCode)
    assert card_pin in text.replace(" ", "")
    assert "₦5,000" in text
    assert "2701 0000 0008" in text


def test_sheet_holds_eight_cards(group, output_path):
    run_issue(group.super_agent, output_path, quantity=9)

    assert len(pypdfium2.PdfDocument(output_path)) == 2
    assert len(decode_first_sheet(output_path, zxingcpp.BarcodeFormat.Code128)) == 8
    assert len(decode_first_sheet(output_path, zxingcpp.BarcodeFormat.QRCode)) == 8


def test_pdf_is_readable_by_its_owner_only(group, output_path):
    run_issue(group.super_agent, output_path)

    assert output_path.stat().st_mode & 0o777 == 0o600


def test_pdf_of_more_than_5000_cards_is_refused(group, output_path):
    result = run_issue(group.super_agent, output_path, quantity=5_001)

    assert "--quantity must be at most 5,000 for a PDF, got 5,001" in result.stderr
    assert_nothing_issued()


def test_recovery_publishes_pdf_of_committed_batch(output_path, partial_path):
    run_command("cards", "recover-file", output_path)

    assert list_file_names(output_path) == ["batch.pdf"]


@pytest.mark.parametrize("byte_count", [0, 500, None])
def test_recovery_deletes_pdf_of_uncommitted_batch(output_path, partial_path, byte_count):
    partial_path.write_bytes(partial_path.read_bytes()[:byte_count])
    delete_all_rows()

    run_command("cards", "recover-file", output_path)

    assert list_file_names(output_path) == []


def test_recovery_keeps_an_unrelated_pdf(output_path, partial_path):
    partial_path.write_bytes(partial_path.read_bytes().replace(b"Kaadi batch", b"Other title"))

    result = run_command("cards", "recover-file", output_path)

    assert "is not a print file" in result.stderr
    assert list_file_names(output_path) == ["batch.pdf.partial"]
