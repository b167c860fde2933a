young:
  titles: ["{hero} and the Trash Can Sticker", "{hero} Sends a Picture", "{hero} and the Face on the Other Side"]
  slots: { adult: Uncle Dom, feeling: worry, trouble: the silly stickers, thought: She won’t be my friend now, step: ask to call Tia }
  recap:
    premise: "{hero} sent rude stickers to {their} cousin Tia, who cried."
    outcome: "{hero} called Tia, saw her sad face, and said sorry."
    slots: { trouble: the rude stickers, step: call and say sorry }
  problem:
    scene: { room: living_room, pose: sit, mood: happy, prop: crayons }
    simple: |
      {hero} had a turn on the tablet.
      “Your cousin Tia sent a drawing,” said {adult}.
      {hero} found the sticker button.
      + One sticker was a stinky trash can.
    rich: |
      {adult} let {hero} use his tablet to send notes to cousin Tia.
      Today Tia had sent a picture that she drew of herself.
      + She had given herself a crown and very long eyelashes.
      {hero} could not write much yet, but {they} knew where the stickers were.
      There were hearts and stars, and there was a trash can with flies.
      + When you pressed it, it made a wonderful rude noise.
      It was the funniest thing {they} had ever seen.
  setback:
    scene: { room: living_room, pose: sit, mood: worried }
    simple: |
      {hero} sent Tia a trash can sticker, for fun.
      She did not answer, so {hero} sent ten more.
      Back came one crying face.
      + Then nothing came at all.
    rich: |
      {hero} stuck the trash can right on Tia’s picture and pressed Send.
      {they} waited for her to laugh, but the tablet did nothing.
      Maybe one was not funny enough, so {they} sent ten more.
      + It was so easy, and the tablet did not seem to mind at all.
      At last there was a ding, and up came one small crying face.
      + Then Tia’s drawing disappeared.
      {hero} poked at the trash cans, but they would not come back out.
  low_point:
    scene: { room: living_room, pose: think, mood: sad }
    simple: |
      {hero}’s giggles turned into a lump.
      “{thought},” {they} thought.
      + {they} had just meant to be silly.
    rich: |
      All of {hero}’s giggles turned into one cold lump.
      {they} would never have put real trash on Tia’s real picture.
      + But it had not felt like doing it to Tia, only like doing it to some glass.
      “{thought},” {they} thought.
      + The laugh had stayed here on the couch, and only the flies had gone.
      The little crying face just kept on crying.
  attempt:
    scene: { room: living_room, pose: hold, mood: determined }
    simple: |
      A sticker could not fix this.
      “Can we call her?” asked {hero}.
      “I’m sorry, Tia, I like your drawing.”
      + “I like the crown best.”
    rich: |
      {hero} looked through all the stickers, but none of them said the right thing.
      This was a job for a whole face.
      {they} showed {adult} the trash cans and asked, “Can we call her?”
      Tia came on the screen with a runny nose and wet eyelashes.
      + “I worked on it all morning,” she said.
      + It was much harder to see than the little crying face.
      “That was mean, and I’m sorry, and I love your drawing,” said {hero}.
  resolution:
    scene: { room: living_room, pose: sit, mood: happy, prop: star }
    simple: |
      Tia was not ready to smile yet.
      The next day, she sent {hero} a new drawing.
      + {hero} thought of Tia’s face this time.
      {hero} sent back one gold star.
    rich: |
      Tia said okay, but she did not feel like talking long.
      Two days went by before the tablet dinged for {hero} again.
      It was a drawing of a horse, or maybe a dog.
      + {their} finger floated over the trash can, which was still very funny.
      {they} pictured Tia’s face on the other side, and sent a gold star.
      + {adult} helped {them} spell “wow.”
      Back came a new picture, of two cousins in two crowns.
older:
  titles: ["{hero} and the Forty Laughs", "{hero} Is Typing", "{hero} Takes It Down"]
  slots: { adult: Aunt Celeste, feeling: guilt, trouble: the group chat, thought: It’s too late to fix it, step: take the picture down }
  recap:
    premise: "{hero} had posted a bad photo of Wes, and the jokes had turned mean."
    outcome: "{hero} took the photo down and told Wes sorry, where the whole chat could see."
  problem:
    scene: { room: kitchen, pose: sit, mood: happy }
    simple: |
      {hero} had a photo of {their} classmate Wes sneezing.
      {they} put it in the class chat with a joke.
      “What’s so funny?” asked {adult}.
      + Twelve kids had laughed so far.
    rich: |
      In {hero}’s field trip photos, there was one of a classmate, Wes, in mid-sneeze.
      The perfect caption came to {them} at once.
      It took four seconds to post it in the class chat.
      + {their} messages usually sank without a ripple, but this one got twelve laughs in a minute.
      “What’s so funny?” asked {adult}, who was paying bills across the table.
      + Each buzz felt like a small pat on the back.
      “Nothing,” said {hero}, watching the number climb.
  setback:
    scene: { room: kitchen, pose: sit, mood: worried }
    simple: |
      “Please stop,” wrote Wes.
      “It’s just a joke,” {hero} wrote back.
      The jokes got meaner, and Wes left the chat.
      + Still the phone kept buzzing.
    rich: |
      Then someone put the face on a walrus, and someone else did worse.
      “Ha ha, okay, can you stop now,” wrote Wes.
      “Relax, it’s just a joke,” {hero} typed, mostly to convince {themself}.
      + That got six more laughs, and the others took it as a green light.
      The next picture was not about the sneeze at all, but about Wes.
      + It came from someone who had never said a word to him.
      Then a small gray line said that Wes had left the chat.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      Each buzz made {hero} feel sick.
      “{thought},” {they} thought.
      + Wes had once shared his lunch with {them}.
    rich: |
      Now each buzz went through {hero} like a dentist’s drill.
      {they} pictured Wes in some other kitchen, with his phone face down.
      + {they} would never have held that photo up in class with Wes sitting there.
      “{thought},” {they} thought.
      + It was like shaking out a pillow from the roof and then wanting the feathers back.
      The phone crawled a little way across the table.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined }
    simple: |
      {hero} showed {adult}, then took the photo down.
      “I started this, and it was mean,” {they} posted.
      Then {they} called Wes to say sorry.
      + It rang for a long time.
    rich: |
      The joke had been public, so {hero} figured the sorry should be too.
      {they} showed {adult} the whole chat and then took the photo down.
      “I started this and it wasn’t okay, so please delete yours,” {they} wrote.
      + It took a lot longer than four seconds, and it got no laughs.
      For Wes, typing did not seem like enough, so {they} called.
      + {they} had almost forgotten that the phone could do that.
      “You asked me to stop and I didn’t, and I’m sorry,” {they} said.
  resolution:
    scene: { room: classroom, pose: sit, mood: calm, prop: backpack }
    simple: |
      Most kids took theirs down, but not all.
      {adult} helped {hero} tell the school.
      + For a week, Wes kept away.
      At last, Wes sent {them} a duck joke.
    rich: |
      “Okay,” said Wes, and he hung up.
      Most people deleted their copies, but {hero} would never be sure about all.
      {adult} helped {them} write to the teacher, so someone would look out for Wes.
      + Wes did not rejoin the chat, and for a week he looked past {hero} in the hall.
      On the next trip, {hero} got a great shot of Wes with a goose.
      + The goose appeared to be giving him advice.
      This time {hero} asked first, and Wes said, “That one you can post.”
report:
  summaries:
    - "We read a story in which {hero} sent something that seemed funny and hurt the person on the other side of the screen. {hero} told an adult and apologized out loud."
    - "In today’s made-up story about {trouble}, {hero} found that a message is quick to send and hard to take back, and began to picture the other person’s face first."
  questions:
    - "In the story, why was it easier to be unkind on a screen?"
    - "How can you tell whether a joke is fun for both people when you can’t see them?"
    - "What is the nicest message that anyone has sent you?"
    - "What could you do if you sent something and wished you hadn’t?"
  tips:
    - "Ask {hero} before you share a photo of {them}, and accept a no. It shows what asking first looks like."
    - "Agree on one check before sending: “Would I do this if they were sitting next to me?” Promise to help first if {hero} ever shows you a message that went wrong."
