from dev.factories import create_customer
from tests.helpers.requests import post_write
from tests.helpers.support import list_support_messages, post_support_message, send_staff_reply


def get_unread_count(client, user):
    return client.get("/home", headers=user.headers).json["unreadSupportCount"]


def post_read_receipt(client, user, message):
    return post_write(client, user, "/support/read-receipts", lastMessageId=message["id"])


def test_only_staff_replies_count_as_unread(client):
    customer = create_customer()
    post_support_message(client, customer)
    send_staff_reply(customer)

    assert get_unread_count(client, customer) == 1


def test_receipt_for_the_newest_message_clears_the_count(client):
    customer = create_customer()
    send_staff_reply(customer)
    send_staff_reply(customer)

    post_read_receipt(client, customer, list_support_messages(client, customer)[0])

    assert get_unread_count(client, customer) == 0


def test_reply_newer_than_the_receipt_stays_unread(client):
    customer = create_customer()
    send_staff_reply(customer)
    [seen_reply] = list_support_messages(client, customer)
    send_staff_reply(customer)

    assert post_read_receipt(client, customer, seen_reply).json == {"unreadCount": 1}


def test_receipt_for_another_users_message_is_not_found(client):
    owner = create_customer()
    send_staff_reply(owner)
    [reply] = list_support_messages(client, owner)

    response = post_read_receipt(client, create_customer(), reply)

    assert response.status_code == 404
    assert get_unread_count(client, owner) == 1


def test_receipt_leaves_another_users_reply_unread(client):
    other_customer, customer = create_customer(), create_customer()
    send_staff_reply(other_customer)
    send_staff_reply(customer)

    post_read_receipt(client, customer, list_support_messages(client, customer)[0])

    assert get_unread_count(client, other_customer) == 1
