ages: older
title: "A Letter From Next Year’s {hero}"
before_skill:
  - length: short
    scene: { pose: think, mood: worried, prop: letter }
    simple: |
      {premise}
      {hero} wished next year could send advice.
      So {they} wrote that letter {themself}.
      + It began, “Dear Me.”
    rich: |
      {premise}
      {hero} would have given a lot to skip ahead one year.
      Somewhere up there was a taller {hero} who knew how all this turned out.
      It seemed rude of that person not to get in touch.
      + One short note was all it would take, and it was not as if {they} had moved.
      So {they} set out to write the letter {themself}.
  - length: medium
    scene: { room: bedroom, pose: sit, mood: calm, prop: letter }
    simple: |
      The first part was easy for {hero}.
      [interest] “I still love {interest},” {they} wrote.
      [else] “I still hate wet socks,” {they} wrote.
      Then came the part about {trouble}.
      + The pen slowed way down.
    rich: |
      The small talk was easy, and {hero} filled half a page.
      + It turned out that {they} got along quite well with {themself}.
      [interest] “You’ll be glad to hear that we are still into {interest},” {they} wrote.
      [else] “You’ll be glad to hear that we can finally whistle,” {they} wrote.
      {they} gave {themself} two more inches and a better haircut.
      Then {they} put, “Now, about {trouble},” and the pen stopped.
      + It rested there so long that it left a blot the size of a lentil.
  - length: medium
    scene: { room: bedroom, pose: think, mood: sad, prop: letter }
    simple: |
      In one draft, nothing had changed.
      It just said, “{thought}.”
      {hero} felt sick and tore it up.
      + Who would mail a thing like that?
    rich: |
      One draft came out in a voice that {hero} knew much too well.
      “Nothing has changed,” it said, and then, “{thought}.”
      + It went on like that for a while, and it did not ask how {they} {were}.
      {they} read it back and felt {their} stomach drop.
      But that was not news from next year, just today with a new date on top.
      + It was the {feeling} that had been holding the pen, and it had never been anywhere.
  - length: long
    scene: { room: kitchen, pose: hold, mood: surprised, prop: book }
    simple: |
      {hero} found an old notebook from last year.
      That kid had been stuck on things, too.
      {they} felt kind of fond of that kid.
      + The spelling was awful.
    rich: |
      While looking for more paper, {hero} found a notebook from last year.
      On one page, in huge letters, it said, “I will NEVER get fractions.”
      + The word “never” had been underlined so hard that the page had split.
      {they} remembered that night, and how real it had been.
      {they} did not want to laugh at that kid, or to give a speech.
      + Mostly {they} wanted to pull up a chair and say, “I know, it’s a lot.”
  - length: short
    scene: { pose: sit, mood: frustrated, prop: letter }
    simple: |
      “Get over it,” wrote {hero}.
      That hurt, so {they} crushed it.
      “Rough draft?” asked {adult.with_role}.
      + It was very rough.
    rich: |
      “Dear {hero}, it was no big deal, so just get over it,” {they} wrote.
      Only someone who had not been there would say that.
      The {feeling} rose up hot in {their} chest, and {they} crushed the page.
      It rolled over to {adult.with_role}.
      + {adult} picked it up and handed it back without smoothing it out.
      “I’m around, if that needs a second reader,” said {adult}.
after_skill:
  - length: short
    scene: { pose: hold, mood: determined, prop: letter }
    simple: |
      “I know it’s hard,” {hero} wrote next.
      “Get help, and {step}.”
      {they} let {adult} read it.
      + “Smart kid,” said {adult}.
    rich: |
      Next year’s {hero} would not brush it off, because next year’s {hero} had been here.
      {they} took a new sheet and wrote, “I remember, and it really was hard.”
      “You didn’t do it alone, and it began when you chose to {step}.”
      {they} had not known that until {they} saw it on the page.
      + It was strange to be told something new by {their} own handwriting.
      {they} showed {adult} and said, “The not-alone part is you.”
  - length: medium
    scene: { pose: sit, mood: calm, prop: letter }
    simple: |
      “It doesn’t say how things end,” said {hero}.
      “Then it’s an honest letter,” said {adult}.
      “Tell me about this year.”
      + So {they} did.
    rich: |
      “It doesn’t say that it all turns out fine,” said {hero}.
      “That’s how I can tell it isn’t a fake,” said {adult}.
      + “Anyone who promised you the whole ending would be selling something.”
      “But I’d like to hear from this year’s {hero}, too.”
      That took longer than the letter had, and had more ums in it.
      + {adult} asked two questions, and otherwise let it come at its own speed.
  - length: long
    scene: { pose: think, mood: calm, prop: letter }
    simple: |
      {hero} added one more line.
      “You still feel it some days, and that’s okay.”
      It was the part {they} believed most.
      + {they} drew a line under it.
    rich: |
      {hero} read the letter through and felt that it left something out.
      + It was a bit too tidy, like a room just before guests come.
      At the bottom {they} added, “The {feeling} still drops by now and then.”
      “It doesn’t mean that you did this wrong.”
      Of all the lines, that was the one {they} believed the most.
      + It sounded like someone who had really made the trip, and had the blisters.
  - length: short
    scene: { pose: stand, mood: calm, prop: letter }
    simple: |
      {outcome}
      Later, {hero} wrote back.
      “Thanks, I’m on my way.”
      + The trip would take a year.
    rich: |
      {outcome}
      Later, {hero} unfolded the letter, which had gone soft in {their} pocket.
      One line of it was not made up anymore.
      {they} put a small check mark there, with the date.
      + The other lines would have to be reached the slow way, a day at a time.
      On the back {they} wrote, “Got your note, I’m on my way.”
  - length: long
    scene: { room: bedroom, pose: hold, mood: happy, prop: box }
    simple: |
      {hero} sealed the letter up.
      {they} put it in a winter boot.
      Someone taller would find it there.
      + {they} put in a mint, too.
    rich: |
      {hero} sealed the letter and looked for a way to mail it to next year.
      + The post office, as far as {they} knew, did not go there.
      In the end {they} slid it into a coat that was still one size too big.
      Sooner or later, someone with longer arms would reach into that pocket.
      {they} dropped in a mint as well, since that person would have earned it.
      + It hung there at the back of the closet, in no hurry at all.
report:
  summaries:
    - "In today’s made-up story about {trouble}, {hero} wrote a letter as {their} own self one year older. “Get over it” did not help, and a kinder draft pointed to a first step and an adult to share it with."
    - "We read a made-up story in which {hero} imagined looking back on {trouble} from next year. The letter agreed that it was hard, and named one thing that {hero} could do now."
  questions:
    - "What was the difference between the letter {hero} crushed and the one {they} kept?"
    - "What would you like to tell yourself of one year ago?"
