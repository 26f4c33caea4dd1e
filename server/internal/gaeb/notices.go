package gaeb

import "slices"

// Notice tells the user about the listed items, or about the whole file if it lists none.
type Notice struct {
	Title       string   `json:"title"`
	Message     string   `json:"message"`
	ItemNumbers []string `json:"itemNumbers"`
}

// The notices of an import.
var (
	noticeImage        = Notice{Title: "Pictures left out", Message: "Look at them in the client’s own copy of the tender."}
	noticeShortened    = Notice{Title: "Text shortened", Message: "A line holds 20,000 characters. Read the rest in the client’s copy."}
	noticeOpenQty      = Notice{Title: "Quantity to fill in", Message: "The client leaves the quantity to you."}
	noticeOptional     = Notice{Title: "Not counted in the total", Message: "Alternative and provisional items became optional lines. Price them too."}
	noticeCancelled    = Notice{Title: "Cancelled by the client", Message: "Kept as text, and left out of the bid."}
	noticeMarkup       = Notice{Title: "Markup as a lump sum", Message: "Enter the amount. The bid states the percentage that it comes to."}
	noticeBidderFields = Notice{Title: "Details to fill in", Message: "In the description, replace the dots in brackets such as [1: …] with your answer."}
	noticePriceParts   = Notice{Title: "Price breakdown left out", Message: "The client asks for the parts of the unit price. The bid has whole prices only."}
	noticeAssignments  = Notice{Title: "Cost groups and places left out", Message: "Each line has its whole quantity, without the client’s split."}
	noticeTerms        = Notice{Title: "Award terms left out", Message: "Check the bid deadline, building dates and warranty in the client’s copy."}
	noticeVatRate      = Notice{Title: "VAT rate left out", Message: "The tender names another rate than your standard one. Change it on the line."}
	noticeOldVersion   = Notice{Title: "Older GAEB version", Message: "The bid will be in version 3.2. Ask the client whether they can read it."}
)

// The notices of a bid.
var (
	noticeUnpriced    = Notice{Title: "No price yet", Message: "Offered at zero."}
	noticeRemoved     = Notice{Title: "Removed", Message: "Marked as not offered."}
	noticeAdded       = Notice{Title: "Added", Message: "Sent under new item numbers, with their text as a comment."}
	noticeQtyChanged  = Notice{Title: "Quantity changed", Message: "The client’s software may count the original quantity."}
	noticeRecounted   = Notice{Title: "Optional setting changed", Message: "The client’s software may arrive at another total."}
	noticeEmptyFields = Notice{Title: "Details not filled in", Message: "The brackets in the description have no answer."}
	noticeFixedPrice  = Notice{Title: "Fixed price", Message: "Sent as a lump sum for the whole bid."}
)

type noticeList []Notice

// add merges notices of one title. itemNumber may be empty.
func (l *noticeList) add(notice Notice, itemNumber string) {
	index := slices.IndexFunc(*l, func(listed Notice) bool { return listed.Title == notice.Title })
	if index < 0 {
		index, *l = len(*l), append(*l, notice)
	}
	numbers := (*l)[index].ItemNumbers
	if itemNumber != "" && (len(numbers) == 0 || numbers[len(numbers)-1] != itemNumber) {
		(*l)[index].ItemNumbers = append(numbers, itemNumber)
	}
}

func (l *noticeList) addIf(condition bool, notice Notice, itemNumber string) {
	if condition {
		l.add(notice, itemNumber)
	}
}
