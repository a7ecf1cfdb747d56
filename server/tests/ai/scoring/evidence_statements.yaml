# Model-written evidence statements, by mission. Only those under `right` must pass.
en-a1-hotel:
  right:
    - We chose Park Lodge. It is $130 and we can pay $140. It has a room on Friday.
    - we stay at park lodge because it's a hundred and thirty dollars and city hotel is 180 dollars
    - Park Lodge is full on Sunday but we stay on Friday so it is OK.
    - We chose Park Lodge because the other hotel closes at 9 pm and we arrive at 11 pm.
    - Park Lodge. It's under $150 and the desk closes at midnight.
    - We will stay in Park Lodge. Price is 130 dollar and have room Friday.
    - our choice is park lodge harbour inn is full on friday city hotel is 180 dollars and sunset house closes at 9 pm
    - I think Park Lodge is good because we come at 11 pm and desk is open until midnight.
    - We booked Park Lodge, it's $10 under our budget.
    - Park Lodge is OK for us. It's 130 dollars. Sunset House is 95 dollars but it closes at 9.
    - we choose park lodge because we can pay 140 dollars and it is not full on friday
    - We need a hotel for Friday. City Hotel is $180, too expensive. We go to Park Lodge.
    - My partner said Park Lodge is $130 and I said OK. We chose it.
  wrong_option:
    - We stay at Sunset House because it is $95 and Park Lodge only has rooms on Friday.
    - We like Harbour Inn. It is cheap. We need more money to go to Park Lodge.
    - I think Harbour Inn. It's $110, cheaper than Park Lodge.
    - We will stay in City Hotel. Park Lodge has a desk until midnight.
    - Sunset House is OK for us. It's 95 dollars. Park Lodge is 130 dollars.
    - Park Lodge is 130 dollars. Harbour Inn is 110 dollars. We take the cheap one.
  wrong_fact:
    - We chose Park Lodge because it has a room on Sunday.
    - We chose Park Lodge. It costs $110 a night.
    - We chose Park Lodge because it is cheap and the desk closes at 9 pm.
    - We picked Park Lodge for Saturday because it is cheap.
    - Park Lodge is best, it's only 95 dollars.
    - We choose Park Lodge because it is 180 dollars.
    - Our hotel is Park Lodge, we stay on Monday and it has a room.
en-a1-birthday-cake:
  right:
    - We buy the lemon cake because it doesn't have nuts and it is 25 dollars.
    - Lemon cake. It is for 12 people and 10 people are coming. The carrot cake has nuts.
    - We chose the lemon cake because Ben can't eat nuts and we have only $30.
    - We get lemon cake. No nuts and big enough.
    - Chocolate is 35 dollars, strawberry is small, carrot has nuts, so we buy lemon cake.
    - Ben's cake is lemon because he has nut allergy and we have ten people
    - We want lemon cake for Ben. It has eggs but no nuts.
    - lemon cake is twenty five dollars and it's for twelve people so we buy it
  wrong_option:
    - The chocolate cake is good for Ben because we can't pay for nuts and the lemon cake only has eggs.
    - We get carrot cake. It is for ten people. Lemon cake has eggs.
    - We want strawberry cake for Ben. It is cheap like the lemon cake.
  wrong_fact:
    - We chose the lemon cake because it has nuts.
    - We chose the lemon cake, it is for 6 people and it is $35.
    - The lemon cake is $20 so we chose it.
    - We buy lemon cake because eight people are coming.
    - We want lemon cake for Ben. It is thirty five dollars.
en-a1-meeting-day:
  right:
    - We can meet on Wednesday at 2 pm because the boss goes to the factory on Thursday.
    - The meeting is on Wednesday. I go to visit customers on Friday and I work at home on Monday.
    - Wednesday is good. My class is from 9 am to 11 am and my partner goes to the gym at 6 pm.
    - On Monday I work at home. On Thursday the boss goes to the factory. So Wednesday.
    - wednesday because on tuesday another team takes the room
    - We are free on Wednesday. My boss goes to the factory every Thursday.
    - Wednesday is okay for everyone, the room is free and boss is in office.
    - we decided wednesday 2 pm because monday i work at home tuesday the room is busy
    - Our meeting day is Wednesday. I have class in the morning but I am free at two.
    - Boss can't come Thursday and I visit customers Friday. We will meet Wednesday.
    - Let's meet on Wednesday. On Tuesday the room is not free.
    - We can all come on Wednesday afternoon because my class finishes at 11.
    - monday no tuesday no thursday boss is not here so we choose wednesday
  wrong_option:
    - The meeting is on Tuesday because I go to the gym on Wednesday.
    - Thursday is good. I go to class on Wednesday.
    - My class is on Wednesday. On Friday we have the room.
    - We can have the meeting on Monday because we are free. I take a class on Wednesday.
    - We meet on Friday. I go to the gym on Wednesday.
    - I go to the gym on Wednesday, so Friday.
    - Tuesday is okay for everyone. On Wednesday I have a class.
    - Our meeting is Thursday because we are free on Wednesday only in the evening.
    - We are both free on Monday. Wednesday I go to gym.
    - Let's meet on Thursday. On Wednesday I have class and gym.
    - We can all come on Friday because my class is on Wednesday.
  wrong_fact:
    - We meet on Wednesday at 10 am because we are free.
    - We chose Wednesday because the boss is at the factory.
    - We decided Wednesday at 6 pm because we are free.
    - Let's meet on Wednesday at 9 am, the room is free.
en-a1-cafe-helper:
  right:
    - We chose Maria because she can make coffee and drive. She can't work on Mondays but that's OK.
    - Maria is our helper. Tom can't drive and Anna can't work on Sundays.
    - We want Maria. She can't cook but she can work on Saturday and Sunday.
    - We need Maria. She can drive and make coffee. David can't make coffee.
    - maria can drive and she can work weekend so we hire her
    - The helper is Maria because Tom can ride a bike but he can't drive
    - We like Maria for the job. She makes coffee and she drives.
    - Maria is the best because she can drive to the market on Saturday and Sunday.
  wrong_option:
    - Anna is our helper because she can make coffee and Maria only works at weekends.
    - Tom can make coffee and work every day so we hire him. Maria can make coffee too.
    - We like Anna for the job. She can cook and make coffee, Maria can't cook.
  wrong_fact:
    - We chose Maria because she can't drive.
    - We chose Maria. She can make coffee and she can work on Mondays.
    - We hire Maria because she can cook and drive.
    - Maria is the best because she can work every day and make coffee.
en-a1-club:
  right:
    - We chose the Friends Club because it meets on Thursdays and I work on Tuesdays.
    - We join Friends Club. They cook and we don't like swimming or singing.
    - Friends Club because I can't go to the Green Club on Tuesday.
    - We both like cooking so Friends Club is good. It is on Thursday.
    - we will go to friends club because river club swims and star club sings
    - Our club is the Friends Club. We are free on Thursday.
    - We picked Friends Club because I don't like to swim and my partner doesn't like to sing.
  wrong_option:
    - We join the Star Club because we like to sing and the Friends Club only cooks.
    - We both like walking so Green Club is good. Friends Club is on Thursday.
    - Our club is the River Club. It meets on Thursday like the Friends Club.
  wrong_fact:
    - We chose the Friends Club because it meets on Tuesdays.
    - We chose the Friends Club. They cook on Monday.
    - We chose the Friends Club because they swim.
    - Friends Club meets on Monday and we like cooking so we chose it.
    - Our club is the Friends Club. We are free on Friday and it meets on Friday.
en-a2-airport-ride:
  right:
    - We take the shuttle because it takes 50 minutes and it costs $36 for two.
    - We'll use the hotel shuttle because the train only takes one bag each.
    - We go by shuttle because if we take the bus we are late.
    - We're going to take the shuttle. Taxi is 55 dollars and we only have 40.
    - Shuttle is the best. We have four bags and it arrives ten minutes before eight.
    - We decided on the shuttle as it costs eighteen dollars per person
    - We should take the shuttle, it's 36 dollars for both and we get there by eight.
    - The bus is too slow and the taxi is too expensive. The train allows only one bag. We took the shuttle.
  wrong_option:
    - We'll use the taxi because it is fast and it takes 50 minutes by shuttle.
    - The train is good for us. It takes too long by shuttle.
    - We're going to take the train. It's $12 and the shuttle is $18.
    - We should take the bus, it's 5 dollars and the shuttle is 18.
  wrong_fact:
    - We take the shuttle because it takes 30 minutes.
    - We chose the shuttle because it costs only $5.
    - The shuttle takes 40 minutes so we chose it.
    - We take the shuttle because it allows three bags each.
    - We should take the shuttle, it's 12 dollars each.
en-a2-lost-wallet:
  right:
    - The wallet is at the restaurant because I paid for soup there and then we went to the cinema.
    - I left it at the restaurant. We went to the cinema last and it was already missing.
    - First we went to the bakery, then the museum, then the restaurant. I paid for soup, so it is at the restaurant.
    - I lost my wallet in the restaurant. I paid for soup and at the cinema it was gone.
    - We think the wallet was left at the restaurant because it was missing before the cinema.
    - My friend left the wallet in the restaurant after she paid for the soup.
  wrong_option:
    - The wallet is at the cinema because we went to the restaurant before.
    - I think it's in the museum. We went to the restaurant after the postcard.
    - I lost my wallet in the bakery. I paid for soup in the restaurant.
    - My friend left the wallet in the cinema after she paid for the soup at the restaurant.
  wrong_fact:
    - The wallet is at the restaurant because I bought the postcard there.
en-a2-office-printer:
  right:
    - We need to change the paper tray because the light is orange and the screen shows error 24.
    - It's the tray. The ink was changed last week. A red light means the cable.
    - The paper tray is broken. The ink is new and the light is orange.
    - We have to replace the tray because error 24 can't be the fan.
    - We must change the paper tray. It's two years old and the ink is new.
  wrong_option:
    - It's the fan because error 24 can only mean the fan or the tray.
    - The ink is broken. The light is orange and the tray is two years old.
    - We must change the cable. The light flashes and the tray is old.
  wrong_fact:
    - We need to change the paper tray because the light is red.
    - The problem is the tray. The screen shows error 15.
    - We have to replace the tray because the error is 42.
    - We must change the paper tray. The light is green and it flashes.
en-a2-study-room:
  right:
    - We chose the Blue Room because six people can use it and we can stay until 9:30 pm.
    - Blue Room is good. We meet from 7 pm to 9 pm and we can talk there.
    - We will use the Blue Room because the Yellow Room only takes four people.
    - We can study in the Blue Room. We can talk there and it's for six people.
    - We booked the blue room, we have to leave by 9:30 but we finish at nine
    - Our group will use the Blue Room. You mustn't talk in the Red Room and you have to leave the White Room by 8.
  wrong_option:
    - We will use the White Room because the Blue Room is only for six people.
    - We can study in the Yellow Room. We can talk there. In the Blue Room we mustn't eat.
    - Our group will use the Red Room. It's open until 11 and the Blue Room closes at 9:30.
  wrong_fact:
    - We chose the Blue Room because it is open until 11 pm.
    - We chose the Blue Room because ten people can use it.
    - We booked the Blue Room because we are four people.
    - Our group will use the Blue Room. We can stay until 10.
en-b1-day-trip:
  right:
    - We agreed on the mountain hike. It returns at 4:30 pm and the castle is closed on Mondays.
    - We're doing the hike, since it only closes on Tuesdays and we have to be back by 5 pm.
    - We're going on the mountain hike. The wind is 40 km/h so the island tour is cancelled.
    - The hike is the only trip that works, because we'll be back at half past four.
    - If it rains the cave will close, and the castle is shut on Monday, so we'll go hiking.
  wrong_option:
    - We're doing the cave walk, because the mountain hike only runs in light wind.
    - We're going on the castle visit. The mountain hike returns at 4:30, which is late.
    - We'll do the vineyard ride, as the hike is cancelled if it's windy.
  wrong_fact:
    - We chose the mountain hike because it returns at 3 pm.
    - We chose the mountain hike because tomorrow is Tuesday and it won't rain.
    - We're going on the mountain hike because the wind will be 20 km/h.
    - We'll do the hike. It gets back at 6:30, in time for our train.
en-b1-apartment:
  right:
    - We recommend Bridge Lane. It's $850 plus $120 for bills, so it's within her $1,000 budget.
    - Bridge Lane suits her. It's on the sixth floor but it has a lift, and she has to move in by 1 June.
    - Nora should rent Bridge Lane because Church Road only allows cats.
    - Bridge Lane would be ideal for Nora since it costs 970 dollars with bills and allows dogs.
    - We'd suggest Bridge Lane. Oak Street comes to $1,050, and King Avenue has no lift.
    - I'd tell Nora to take Bridge Lane because her dog is allowed and there's a lift for her father.
  wrong_option:
    - Nora should rent Church Road because Bridge Lane only allows dogs.
    - Market Square would be ideal for Nora since it allows dogs, and Bridge Lane is on the sixth floor.
    - I'd tell Nora to take Oak Street because Bridge Lane doesn't allow cats.
  wrong_fact:
    - We recommend Bridge Lane because it is on the ground floor.
    - We recommend Bridge Lane because it costs $900 and it's free from July.
    - We'd suggest Bridge Lane. It's $980 with bills and allows dogs.
    - I'd tell Nora to take Bridge Lane because it's $750 a month.
en-b1-wrong-delivery:
  right:
    - We decided to rent chairs. It costs $1,400, they have 80 chairs and they arrive on Wednesday.
    - We'll rent them, because the showroom only has 45 chairs and the conference is on Thursday.
    - We will offer rental chairs. A refund is $3,000 and the factory needs four days.
    - "Renting is the solution: it takes two days and stays within the $1,500 limit."
    - We're going to rent 60 chairs for 1400 dollars. They'll arrive before Thursday.
  wrong_option:
    - We'll ship them from the factory, because the rental shop only has 80 chairs.
    - We will offer a refund. Renting costs $1,400.
    - We're going to send the showroom chairs for 200 dollars instead of renting.
  wrong_fact:
    - We decided to rent chairs because it costs $900.
    - We chose the rental shop because the conference is on Friday.
    - We will rent 45 chairs because it is cheap.
    - We're going to rent the chairs for 200 dollars.
en-b1-tour-guide:
  right:
    - We picked Sophie. She has two years of experience and she has lived in Argentina.
    - Sophie should get the job, as she got her certificate 18 months ago and Emma has only led tours for one year.
    - Our new guide is Sophie. She's lived in Canada and Argentina and her certificate is still valid.
    - Sophie meets all the conditions. Daniel has five years of experience but he never lived in a Spanish-speaking country.
    - We have chosen Sophie. Lucas has lived in Mexico but his certificate has expired.
  wrong_option:
    - Lucas should get the job because Sophie has only two years of experience.
    - Daniel meets all the conditions. Sophie has lived in Canada.
    - We have chosen Emma. Sophie has lived in Argentina but Emma has lived in Spain.
  wrong_fact:
    - We picked Sophie because she has five years of experience.
    - We picked Sophie because she has lived in Spain.
    - Our new guide is Sophie. She has led tours for three years.
    - We have chosen Sophie because she has lived in Mexico.
en-b1-elective:
  right:
    - We chose History because it's on Wednesday morning and the materials are $45.
    - We're taking History. It has two seats left, and I never took Statistics, so Economics is impossible.
    - History works for us because Psychology has only one seat left.
    - We can both take History. Photography costs $200 and Marketing is in the evening.
    - History, because we passed Academic Writing and there are two seats.
    - We'll sign up for History, as it's in the morning and it only costs 45 dollars.
  wrong_option:
    - We'll do Marketing because History only meets on Wednesday mornings.
    - We can both take Psychology. History costs $45.
    - We'll sign up for Economics, as it's cheaper than History.
  wrong_fact:
    - We chose History because it meets on Friday and it has two seats.
    - We chose History because the materials cost $30.
    - We can both take History. It's on Monday morning and it's cheap.
    - We'll sign up for History, as it's on Tuesday and it's cheap.
en-b2-rebooking:
  right:
    - We'll fly via Madrid. It lands at 11:30 am, the connection is 80 minutes and the ceremony is at 3 pm.
    - Madrid, because it costs $590 and the airline refunds $400, so we only add $190.
    - We're flying through Madrid, since going via Toronto needs a visa.
    - We'd go via Madrid. It arrives at 11:30, leaving enough time, and it's $590 each.
    - "Although it's pricier, Madrid is our pick: Dubai lands too late and Toronto requires a visa."
  wrong_option:
    - We're flying through Paris, since going via Madrid is more expensive.
    - We ended up with the London route, as Madrid leaves only 80 minutes to connect.
    - Although it lands later than Madrid, Dubai is our pick because it's $450.
  wrong_fact:
    - We chose Madrid because it lands at 9 am.
    - We chose Madrid because the connection is 55 minutes.
    - We'd go via Madrid. It's $450 each and needs no visa.
    - We picked Madrid because it lands at 10 am.
en-b2-references:
  right:
    - Helen told the truth. Waiting times fell from 20 minutes to 15 and she was promoted twice.
    - It was Helen, because Olivia only led eight people and Victor finished late.
    - Helen was the honest one. Marcus said he doubled sales, but they only rose from 2 to 3 million.
    - "Only Helen's story matched: waits fell by a quarter."
    - We believe Helen. Her manager confirmed that waiting times dropped by a quarter, whereas Olivia claimed twelve people and had eight.
  wrong_option:
    - Marcus told the truth because Helen was only promoted twice.
    - Victor was the honest one. Helen said she cut waits by a quarter.
    - We believe Olivia. She left in March and led two teams, whereas Helen exaggerated her promotions.
  wrong_fact:
    - Helen told the truth because she doubled the sales.
    - We chose Helen because waits fell from 30 minutes to 10 minutes.
    - Helen was honest because she was promoted three times.
en-b2-dying-plants:
  right:
    - It was the recycled soil, because tray 1 and tray 3 both had it and they died.
    - The soil killed them. Tray 2 survived although it got the fertiliser.
    - We think it's the soil because only tray 1 was under the lamp.
    - We concluded that the recycled soil was responsible, since both dead trays had it, while tray 4 got tap water and survived.
    - It must be the soil. Trays 1 and 3 had that in common.
    - The culprit is the recycled soil. Tray 2 had fertiliser and tray 4 had tap water, yet both survived.
  wrong_option:
    - The lamp killed them, because only tray 1 and tray 3 had recycled soil.
    - We concluded that the fertiliser was responsible, since both dead trays had it, as well as the soil.
    - The culprit is the tap water. Both dead trays had it, and the soil made no difference.
  wrong_fact:
    - The cause was the recycled soil because tray 2 died and tray 1 survived.
    - It must be the soil, because tray 4 died.
en-c1-job-offer:
  right:
    - We settled on Gold. It guarantees $81,000, which is above the $80,000 minimum, and starts in seven weeks.
    - Gold is the one we can both sign, given that Bronze only guarantees $74,000.
    - Gold satisfies both sides, as it entails no travel and leaves two weeks for the handover.
    - Gold is the sole package that meets every constraint, guaranteeing 81,000 dollars with no equity.
  wrong_option:
    - Silver is the one we can both sign, because Gold only pays $76,000.
    - We converged on Platinum, whereas Gold requires three office days.
    - Diamond is the sole package that meets every constraint, since Gold has a lower base salary.
  wrong_fact:
    - We settled on Gold because it pays a flat $82,000.
    - We settled on Gold because it includes shares and starts in ten weeks.
    - We agreed on Gold, which guarantees $85,000.
    - We opted for Gold, which starts in six weeks.
en-c1-survey-claim:
  right:
    - We can claim that it lifts mood. 210 people completed the study and the effect lasted four months.
    - The mood claim survives, because the stress effect only lasted ten weeks.
    - "Only the mood claim withstands scrutiny: the sleep study wasn't randomised and the memory study lost too many participants."
    - We'd stand behind the claim about mood, since the effect persisted for four months.
    - We'd advertise that it lifts mood, given that participants were assigned by chance and Dr Shah holds no shares.
  wrong_option:
    - The sleep claim survives, because the mood effect only lasted four months.
    - "Only the memory claim withstands scrutiny: the mood study lost a quarter of its participants."
    - We'd advertise that it raises productivity, given that the mood study had just 210 participants.
  wrong_fact:
    - We chose the mood claim because 400 people completed the study.
    - We chose the mood claim because the effect lasted six months.
    - We chose mood, since 280 people completed that study.
en-c1-neighbours:
  right:
    - We propose to prune a quarter of the branches, because the panels weigh 300 kg and the roof carries 200 kg.
    - Pruning is the answer. The tree is 35 years old, so it would die if we transplanted it.
    - The only viable proposal is to prune the tree, which keeps it alive and restores full sun.
    - Trimming a quarter of the branches meets both needs, whereas compensation wouldn't help his daughter.
    - We'd have the branches pruned. Cutting it down would kill the tree her husband planted.
  wrong_option:
    - We propose to transplant it, because pruning only removes a third of the branches.
    - The only viable proposal is to relocate the panels to the garage, as pruning would upset Rosa.
    - We'd have Rosa pay compensation. Pruning might kill the tree her husband planted.
  wrong_fact:
    - We agreed to prune half of the branches so that the panels get full sun.
    - We chose pruning because the tree is 20 years old.
