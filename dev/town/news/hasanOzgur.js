import { linkPlace } from './links.js';

export const hasanOzgur = {
  name: 'Hasan Özgür',
  beat: 'History and crafts',
  bio: 'Taught history at the high school for thirty-four years, so most of the people he interviews still stand up when he comes in.',
  art: 'author-2',
  articles: [
    {
      type: 'story',
      title: 'Forty years of tea under the same plane tree',
      hoursAgo: 245,
      art: 'tea-gold',
      places: ['Çınaraltı Çay Bahçesi'],
      body: `**İsmail Efendi can carry nineteen glasses** on one tray, and has never written down an order. By his own arithmetic he has walked to Mecca and back eleven times without leaving the square.

He came to ${linkPlace('Çınaraltı Çay Bahçesi')} at fifteen, for a fortnight, to cover for a cousin. I remember it because he was supposed to be in my class.

## A map of the tables

To a visitor the garden is thirty tables under a tree. İsmail sees a parliament.

- **By the fountain:** retired civil servants, weak tea, strong opinions.
- **Against the trunk:** backgammon. Do not offer advice.
- **By the hedge:** couples who believe they cannot be seen.

He has watched people move from the hedge to the trunk to the fountain. It takes about forty years.

> I know who takes sugar, and I know who has been told to stop. I bring it anyway, and I put it a little far away.
> — İsmail Efendi

![Two glasses, the colour known as rabbit’s blood](art:tea-dusk)

## The night of the earthquake

When the ground shook in 1995, the whole town came to the square in its nightclothes. Nobody told İsmail to light the boiler. He served until sunrise, and people who were there will tell you it was the sound of the spoons that let the children sleep.

The owner asked next day how many glasses had gone unpaid. It is the only time he has been known to lose count.`,
    },
    {
      type: 'story',
      title: 'Why the clock tower runs two minutes fast',
      hoursAgo: 1100,
      art: 'houses-night',
      places: ['Saat Kulesi', 'Kent Müzesi'],
      body: `**Every child in town knows the reason:** so that nobody misses the coach. I taught it myself. It is not true.

The proof is in a shoebox at ${linkPlace('Kent Müzesi')}, among the papers of Agop Usta, who wound the clock from its first day in 1901. He noted its error every Friday. For twenty-two years it never strayed by more than ten seconds.

Then, in one week of 1923, it gains two minutes and keeps them. The first coach did not come until 1938.

## The entry in the margin

Beside that Friday he has written one line: *Mektep saat dörtte dağılıyor.* School lets out at four.

The school register supplies the rest. A new teacher, Araksi Hanım, had arrived that autumn. She walked home by way of the tower, and the shop where Agop worked the rest of the day expected him back at four exactly, by the owner’s pocket watch.

> He could not leave later, and he could not ask her to leave sooner. So he moved four o’clock.

They were married in 1925. By then the bakers, the muezzin’s assistant and the post office had all adjusted, and it seemed unkind to change it back.

---

The present keeper checks the clock against his phone each Friday, and carefully sets it wrong.`,
    },
    {
      title: 'Coppersmiths take on six new apprentices',
      hoursAgo: 122,
      art: 'copper-day',
      places: ['Bakırcılar Çarşısı', 'Bakırcı Rıza ve Oğulları'],
      body: `The coppersmiths’ lane has its first new apprentices in nine years. Four of the six are women.

They will spend three days a week at the anvil and two at the vocational school, on a wage shared between the guild and the council. Forty-one people applied.

> The first year you make one bowl, three hundred times.
> — Rıza Usta

The first-year bowls will be sold at the north gate for the price of the metal. Rıza Usta, whose sign says *and Sons*, has asked the signwriter for a quotation.`,
    },
    {
      title: 'Çınaraltı tea garden turns one hundred',
      hoursAgo: 172,
      art: 'tea-day',
      places: ['Çınaraltı Çay Bahçesi'],
      body: `For one afternoon, tea under the great plane tree cost what it did on opening day. As nobody could find a coin that small, it was free.

Some 2,600 glasses were served. The oldest guest, Saadet Akın, 97, said that the tea had been better before the war, and had four.

The owners are collecting old photographs of the garden for an album. Bring yours to the till, or write to [album@cinaralti.example](mailto:album@cinaralti.example). Originals are returned the same day.`,
    },
    {
      title: 'Roman bath tokens found under a school playground',
      hoursAgo: 320,
      art: 'hotel-gold',
      places: ['Kent Müzesi', 'Tarihi Çifte Hamam'],
      body: `Workers laying a drain at the primary school have turned up a jar of 63 lead tokens, each stamped with a dolphin and good for one bath.

The museum dates them to the second century. They are the first sign that the Roman baths stood on this side of the stream.

The tokens go on show at ${linkPlace('Kent Müzesi')} once they are cleaned. The manager of the Çifte Hamam says that he will honour them.`,
    },
  ],
};
